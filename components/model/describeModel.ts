import type { ModelState } from "@/src/engine/ModelEngine";

/** The model's state in a few words. */
export function describeModel(state: ModelState): string {
	switch (state.status) {
		case "unloaded":
			return "Not loaded";
		case "loading":
			return state.step === "copying" ? "Setting up the model" : "Loading the model";
		case "ready":
			return "Ready";
		case "error":
			return state.unsupported ? "This device is not supported" : "The model did not load";
	}
}
