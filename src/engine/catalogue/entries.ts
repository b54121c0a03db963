import type { PromptFormat } from "../promptFormats";
import { type ModelId, modelFiles } from "./files";
import { qwen } from "./qwen";
import { smolVlm } from "./smolVlm";

export type Size = { width: number; height: number };

export type TaskPrompt = {
	ask: string;
	/** Words that the reply is made to start with. The user does not see them. */
	opening: string;
	/** For a model that needs asking twice: its first two sentences are kept, and then it is asked this. */
	second?: TaskPrompt;
};

/** Everything that differs between model families. No logic tests a model's name. */
export type ModelFamily = {
	format: PromptFormat;
	/** All that an image adds to a prompt. llama.rn's own count is too low. */
	imageTokens(size: Size): number;
	cacheBytesPerToken: number;
	penalties(seesImage: boolean): { presence: number; repeat: number; lastTokens: number };
	prompts: {
		/** It changes once a day at most, so that the engine's cache is reused. */
		system(today: string): string;
		diary(entry: string): string;
		/** A question's turn, with the text that was read in its photo. */
		withPhotoText(question: string, photoText: string): string;
		searchResults(results: string, question: string): string;
		tasks: Record<"describe" | "objects" | "read-by-model", TaskPrompt>;
	};
};

export type CatalogueEntry = ModelFamily & {
	id: ModelId;
	label: string;
	bytes: { weights: number; projector: number };
	/** The least total memory that a phone must report. One sold as 4 GB reports about 3.5. */
	minimumMemory: number;
};

const GIB = 2 ** 30;

const entries: Record<ModelId, ModelFamily & { label: string; minimumMemory: number }> = {
	"qwen3.5-0.8b": { ...qwen, label: "Qwen3.5 0.8B", minimumMemory: 3.2 * GIB },
	"qwen3.5-2b": { ...qwen, label: "Qwen3.5 2B", minimumMemory: 5 * GIB },
	"smolvlm-256m": { ...smolVlm, label: "SmolVLM 256M", minimumMemory: 2 * GIB },
	"tiny-qwen3.5": { ...qwen, label: "Tiny Qwen3.5 with random weights", minimumMemory: 0 },
};

export function catalogueEntry(id: ModelId): CatalogueEntry {
	const { weights, projector } = modelFiles[id];
	return { ...entries[id], id, bytes: { weights: weights.bytes, projector: projector.bytes } };
}
