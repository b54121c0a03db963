import type { BundledModel } from "@/src/engine/binding";
import { modelFiles } from "@/src/engine/catalogue/files";
import { reachHost } from "./host.web";

/** The model that the preview's host was started with. The host alone knows its paths; the page gets file names. */
export async function openBundledModel(): Promise<BundledModel> {
	const host = await reachHost();
	const { id, note } = await host.describeModel();
	const { weights, projector } = modelFiles[id];
	return { id, note, locate: async () => ({ weights: weights.name, projector: projector.name }) };
}
