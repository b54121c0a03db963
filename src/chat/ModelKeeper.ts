import { createStore, type StoreApi } from "zustand/vanilla";
import { report } from "@/src/notices";
import { flags } from "@/src/storage/flags";
import type { ChatParts } from "./parts";

/** Keeps the model loaded at the chosen context size, and never reloads it under a reply. */
export class ModelKeeper {
	/** False until the model has been ready once since the app was installed. */
	readonly everReady: StoreApi<boolean>;

	constructor(
		private readonly parts: Pick<ChatParts, "engine" | "settings" | "replies">,
		launchedBefore: boolean,
	) {
		this.everReady = createStore(() => launchedBefore);
	}

	/** Loads the model, and returns the function that stops watching for changes. */
	start(): () => void {
		const { engine, settings, replies } = this.parts;
		const resize = () => {
			const state = engine.state.getState();
			const stale =
				state.status === "ready" && state.contextTokens !== settings.values.getState().contextTokens;
			if (stale && !replies.live.getState()) this.load();
		};
		const noteFirstLoad = () => {
			if (engine.state.getState().status !== "ready" || this.everReady.getState()) return;
			this.everReady.setState(true);
			flags.set("launched", "yes").catch(report);
		};
		const subscriptions = [
			engine.state.subscribe(noteFirstLoad),
			...[settings.values, replies.live, engine.state].map((store) => store.subscribe(resize)),
		];
		this.load();
		return () => {
			for (const unsubscribe of subscriptions) unsubscribe();
		};
	}

	/** Starts afresh, the GPU first even if it has failed before. */
	async retry(): Promise<void> {
		await flags.clear("avoidGpu");
		while (this.parts.replies.live.getState()) await this.parts.replies.stop();
		if (this.parts.engine.state.getState().status !== "loading") this.load();
	}

	private load(): void {
		void this.parts.engine.load("gpu", this.parts.settings.values.getState().contextTokens);
	}
}
