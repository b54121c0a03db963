import { File } from "expo-file-system";
import { NativeModules } from "react-native";
import { readText } from "@/src/vision/reader/readText";
import type { Pixels, TextReader } from "@/src/vision/TextReader";
import { openBundledSet } from "./bundledFiles/openBundledSet";
import { openReaderSessions, parseAlphabet, type ReaderFiles } from "./textReaderSessions";

const uriOf = (path: string) => `file://${path.split("/").map(encodeURIComponent).join("/")}`;

/** Loaded on first use, since importing the package starts its native library. */
function loadRuntime(): typeof import("onnxruntime-react-native") {
	// The package throws as it loads if this fails, and Metro makes that a crash that cannot be caught.
	const installed = "OrtApi" in globalThis || NativeModules.Onnxruntime?.install();
	if (!installed) throw new Error("ONNX Runtime did not start.");
	return require("onnxruntime-react-native");
}

/** The models are loaded for each reading, so that their memory is the chat model's the rest of the time. */
async function readOnce(files: ReaderFiles, pixels: Pixels, signal: AbortSignal) {
	const alphabet = parseAlphabet(await new File(uriOf(files.alphabet)).text());
	if (signal.aborted) throw new Error("Stopped");
	// An arena keeps the detector's largest buffers while the recogniser runs.
	const sessions = await openReaderSessions(loadRuntime(), files, { enableCpuMemArena: false });
	try {
		return await readText({ ...sessions, alphabet }, pixels, signal);
	} finally {
		await sessions.release();
	}
}

/** The reader inside this build. Null when it is missing or damaged, since chat never depends on it. */
export async function openTextReader(): Promise<TextReader | null> {
	const set = await openBundledSet("reader", ["detector", "recogniser", "alphabet"]).catch(() => null);
	if (!set) return null;
	return async (pixels, signal) => {
		try {
			return await readOnce(await set.locate(() => {}), pixels, signal);
		} catch (failure) {
			// ONNX Runtime rejects with strings.
			throw failure instanceof Error ? failure : new Error(String(failure));
		}
	};
}
