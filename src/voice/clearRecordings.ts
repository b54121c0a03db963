import { edge } from "@/src/edge";

export async function clearRecordings(): Promise<void> {
	edge.voice.recogniser.clearFiles();
}
