import type { Device } from "./device";

/** The preview's model runs in the host's process, so the browser's memory says nothing about it. */
export const device: Device = {
	totalMemory: null,
	is64Bit: true,
	availableMemory: () => null,
	usedMemory: () => null,
	onMemoryWarning: () => () => {},
};
