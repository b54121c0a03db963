import { supportedCpuArchitectures, totalMemory } from "expo-device";
import { hearthDevice } from "@/modules/hearth-device";

/** Sizes are in bytes, and null where the platform does not say. */
export type Device = {
	totalMemory: number | null;
	is64Bit: boolean;
	/** What the app may still take: its own allowance on iOS, the system's free memory on Android. */
	availableMemory(): number | null;
	/** The app's resident memory, the mapped pages of the model included. */
	usedMemory(): number | null;
	/** Returns the function that stops listening. Android 14 and later never warn an app that is on screen. */
	onMemoryWarning(listener: () => void): () => void;
};

export const device: Device = {
	totalMemory,
	is64Bit: supportedCpuArchitectures?.some((name) => name.includes("64")) ?? true,
	// Both are 0 where the system gives no answer, as in the iOS simulator.
	availableMemory: () => hearthDevice?.availableMemory() || null,
	usedMemory: () => hearthDevice?.usedMemory() || null,
	onMemoryWarning(listener) {
		const subscription = hearthDevice?.addListener("onMemoryWarning", listener);
		return () => subscription?.remove();
	},
};
