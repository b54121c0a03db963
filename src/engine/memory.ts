import type { CatalogueEntry } from "./catalogue/entries";
import { REPLY_LIMIT, REPLY_RESERVE } from "./ModelEngine";

/** The engine holds more than the user's context, so that the longest reply fits after the longest prompt. */
export const engineContext = (contextTokens: number) => contextTokens - REPLY_RESERVE + REPLY_LIMIT;

/** An allowance for compute buffers and cache checkpoints. */
const WORKING_BYTES = 300 * 2 ** 20;

/**
 * Estimates what a loaded model takes. The weights are mapped from their file, and the system can drop
 * them at will, so only the rest must be free before loading.
 */
export function estimateMemory(model: CatalogueEntry, contextTokens: number) {
	const mustBeFree =
		model.bytes.projector + model.cacheBytesPerToken * engineContext(contextTokens) + WORKING_BYTES;
	return { mustBeFree, total: mustBeFree + model.bytes.weights };
}

export const gigabytes = (bytes: number) => `${(bytes / 1e9).toFixed(1)} GB`;
