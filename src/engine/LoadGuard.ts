import type { Device } from "@/src/platform/device";
import { Refusal } from "@/src/refusal";
import { flags } from "@/src/storage/flags";
import type { CatalogueEntry } from "./catalogue/entries";
import { type Backend, UnsupportedDevice } from "./ModelEngine";
import { estimateMemory, gigabytes } from "./memory";

/** Decides whether and how a load may be tried, and notices one that killed the process. */
export class LoadGuard {
	private loading: Backend | null = null;

	constructor(
		private readonly model: CatalogueEntry,
		private readonly device: Pick<Device, "totalMemory" | "is64Bit" | "availableMemory">,
	) {}

	/** The backends to try, in order. It rejects with the reason when there are none. */
	async attempts(wanted: Backend, contextTokens: number): Promise<Backend[]> {
		this.checkDevice();
		const died = await flags.get("loading");
		await flags.clear("loading");
		// Remembered, or every second launch would die on the GPU again.
		if (died === "gpu") await flags.set("avoidGpu", "yes");
		if (died === "cpu") {
			throw new Refusal(
				"The app closed while the model was loading. Close other apps to free memory, then retry.",
			);
		}
		this.checkFreeMemory(contextTokens);
		return wanted === "gpu" && !(await flags.get("avoidGpu")) ? ["gpu", "cpu"] : ["cpu"];
	}

	async watch<T>(backend: Backend, load: () => Promise<T>): Promise<T> {
		this.loading = backend;
		await flags.set("loading", backend);
		try {
			return await load();
		} finally {
			this.loading = null;
			await flags.clear("loading");
		}
	}

	/** An app that dies in the background was closed by its user or the system, and not by the load. */
	async setForeground(foreground: boolean): Promise<void> {
		if (this.loading) await (foreground ? flags.set("loading", this.loading) : flags.clear("loading"));
	}

	private checkDevice(): void {
		const { is64Bit, totalMemory } = this.device;
		if (!is64Bit)
			throw new UnsupportedDevice("The assistant needs a 64-bit processor, and this device has none.");
		if (totalMemory !== null && totalMemory < this.model.minimumMemory) {
			const soldAs = Math.ceil(this.model.minimumMemory / 2 ** 31) * 2;
			throw new UnsupportedDevice(
				`The assistant needs a phone with ${soldAs} GB of memory, and this one has ${gigabytes(totalMemory)}.`,
			);
		}
	}

	private checkFreeMemory(contextTokens: number): void {
		const free = this.device.availableMemory();
		const { mustBeFree } = estimateMemory(this.model, contextTokens);
		if (free !== null && free < mustBeFree) {
			throw new Refusal(
				`The model needs ${gigabytes(mustBeFree)} of free memory, and there is ${gigabytes(free)}. ` +
					"Close other apps or choose a smaller context size, then retry.",
			);
		}
	}
}
