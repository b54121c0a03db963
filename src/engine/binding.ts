import type { ContextParams, LlamaContext } from "llama.rn";
import type { ModelId } from "./catalogue/files";

/** The part of a llama.rn context that the app calls. */
export type LlamaHandle = Pick<
	LlamaContext,
	| "gpu"
	| "devices"
	| "completion"
	| "stopCompletion"
	| "tokenize"
	| "clearCache"
	| "initMultimodal"
	| "releaseMultimodal"
	| "release"
>;

/** llama.rn itself on a phone, the same package behind a socket in the preview, or the stand-in. */
export type InitLlama = (
	params: ContextParams,
	onProgress: (percent: number) => void,
) => Promise<LlamaHandle>;

export type ModelPaths = { weights: string; projector: string };

/** The model that this build carries. */
export type BundledModel = {
	id: ModelId;
	/** Something that Model status must say, such as that a test model is standing in. */
	note: string | null;
	/**
	 * Resolves to whole files that llama.rn can open. `onCopy` reports a one-time copy, from 0 to 1.
	 * A rejection's message is shown to the user as it is.
	 */
	locate(onCopy: (fraction: number) => void): Promise<ModelPaths>;
};
