import { createStore, type StoreApi } from "zustand/vanilla";
import { flags } from "@/src/storage/flags";
import type { SettingsStore } from "@/src/storage/SettingsStore";
import { CONTEXT_SIZES, type GenerationSettings, settingsSchema } from "./rules";

export type ThemeChoice = "system" | "light" | "dark";

export class Settings {
	private constructor(
		private readonly store: SettingsStore,
		readonly values: StoreApi<GenerationSettings>,
		readonly theme: StoreApi<ThemeChoice>,
	) {}

	static async open(store: SettingsStore): Promise<Settings> {
		const [stored, theme] = await Promise.all([store.read(), flags.get("theme")]);
		return new Settings(
			store,
			createStore(() => settingsSchema.parse(stored)),
			createStore<ThemeChoice>(() => theme ?? "system"),
		);
	}

	/** Takes effect at once, and is put back if it cannot be stored. */
	async change(changes: Partial<GenerationSettings>): Promise<void> {
		const before = this.values.getState();
		this.values.setState(settingsSchema.parse({ ...before, ...changes }));
		try {
			await this.store.write(this.values.getState());
		} catch (failure) {
			this.values.setState(before);
			throw failure;
		}
	}

	async chooseTheme(theme: ThemeChoice): Promise<void> {
		this.theme.setState(theme);
		await flags.set("theme", theme);
	}
}

export const nextContextSize = (size: number) => CONTEXT_SIZES.find((larger) => larger > size);
