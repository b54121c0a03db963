import type { BundledModel } from "@/src/engine/binding";
import { type ModelFiles, type ModelId, modelFiles } from "@/src/engine/catalogue/files";
import { DAMAGED } from "./bundledFiles/contents";
import { openBundledSet } from "./bundledFiles/openBundledSet";

const isModelId = (id: string): id is ModelId => Object.keys(modelFiles).includes(id);

/** The model inside this build. Rejects, with a message for the user, when the build has none. */
export async function openBundledModel(): Promise<BundledModel> {
	const set = await openBundledSet("model", ["weights", "projector"]);
	if (!set || !isModelId(set.id)) throw new Error(DAMAGED);
	const { hub }: ModelFiles = modelFiles[set.id];
	return {
		id: set.id,
		note: hub ? null : "This build carries a small test model, so replies are poor.",
		locate: set.locate,
	};
}
