import type { BundledModel, InitLlama } from "./engine/binding";
import { openBundledModel } from "./platform/bundledModel";
import { type Device, device } from "./platform/device";
import { initLlama } from "./platform/llama";
import { picker } from "./platform/picker";
import { openTextReader } from "./platform/textReader";
import type { TextReader } from "./vision/TextReader";

type Edge = {
	initLlama: InitLlama;
	openBundledModel(): Promise<BundledModel>;
	openTextReader(): Promise<TextReader | null>;
	device: Device;
	picker: typeof picker;
};

/** The real services that the app is built on. Tests swap these, before the app starts, and nothing else. */
export const edge: Edge = { initLlama, openBundledModel, openTextReader, device, picker };
