import { EventEmitter } from "node:events";
import { readFileSync } from "node:fs";
import { fileURLToPath } from "node:url";
import type { ExpoSpeechRecognitionOptions } from "expo-speech-recognition";

export type SpeechEvent = [name: string, body?: unknown];

const events = new EventEmitter();
// Node throws an `error` event that nobody listens to. A native module does not.
events.on("error", () => {});

const fresh = () => ({
	locales: ["de-DE", "en-GB", "en-US"],
	installedLocales: ["en-US"],
	/** What the recogniser emits for each file. */
	script: [] as SpeechEvent[],
	requests: [] as { options: ExpoSpeechRecognitionOptions; wav: Buffer }[],
	aborts: 0,
});

export const fakeSpeech = { ...fresh(), reset: () => void Object.assign(fakeSpeech, fresh()) };

export const ExpoSpeechRecognitionModule = {
	addListener(name: string, listener: (body: unknown) => void) {
		events.on(name, listener);
		return { remove: () => events.off(name, listener) };
	},
	getSupportedLocales: async () => ({
		locales: fakeSpeech.locales,
		installedLocales: fakeSpeech.installedLocales,
	}),
	start(options: ExpoSpeechRecognitionOptions) {
		const uri = options.audioSource?.uri ?? "";
		// Read later, as on a phone, so that a file deleted too soon fails the test.
		setTimeout(() => {
			fakeSpeech.requests.push({ options, wav: readFileSync(fileURLToPath(uri)) });
			for (const [name, body] of fakeSpeech.script) events.emit(name, body);
		});
	},
	abort() {
		fakeSpeech.aborts++;
		events.emit("error", { error: "aborted", message: "Speech recognition aborted." });
		setTimeout(() => events.emit("end"));
	},
};
