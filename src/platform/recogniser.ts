import { Directory, File, Paths } from "expo-file-system";
import { getLocales } from "expo-localization";
import { ExpoSpeechRecognitionModule as speech } from "expo-speech-recognition";
import { Platform } from "react-native";
import { abortable } from "@/src/abortable";
import { newId } from "@/src/newId";
import { Refusal } from "@/src/refusal";
import { nearestLanguage } from "@/src/voice/nearestLanguage";
import { Phrases } from "@/src/voice/Phrases";
import { type Heard, NotOffline, type Recogniser, SAMPLE_RATE } from "@/src/voice/Voice";

const ANDROID_13 = 33;
const LOOKUP_MS = 5000;
/** How long the recogniser may go without a word. The library takes about 15 s to feed it the longest file. */
const PATIENCE_MS = 30_000;

const folder = () => new Directory(Paths.cache, "recordings");

const howToInstall = () =>
	Platform.OS === "ios"
		? "Turn on Dictation for it in the phone's keyboard settings."
		: "Download it in the phone's on-device speech recognition settings.";

export const recogniser: Recogniser = {
	async language() {
		if (Platform.OS === "android" && Platform.Version < ANDROID_13)
			throw new NotOffline("It needs Android 13 or later.");
		const wanted = getLocales()[0].languageTag;
		const { locales, installedLocales } = await listLanguages();
		const installed = nearestLanguage(wanted, installedLocales);
		if (installed) return installed;
		throw new NotOffline(
			nearestLanguage(wanted, locales)
				? `This phone has no offline speech pack for ${wanted}. ${howToInstall()}`
				: `This phone cannot recognise ${wanted} by itself.`,
		);
	},

	async transcribe(wav, language, signal) {
		folder().create({ idempotent: true });
		const file = new File(folder(), `${newId()}.wav`);
		try {
			file.write(wav);
			return await recognise(file.uri, language, signal);
		} finally {
			if (file.exists) file.delete();
		}
	},

	clearFiles() {
		if (folder().exists) folder().delete();
	},
};

/** On iOS it is the patch that narrows `installedLocales` to the languages that work on the device. */
async function listLanguages() {
	const deadline = new AbortController();
	const timer = setTimeout(() => deadline.abort(), LOOKUP_MS);
	try {
		// With no service named, Android asks the on-device one, which is the one that transcribes.
		return await abortable(speech.getSupportedLocales({}), deadline.signal);
	} catch {
		throw new NotOffline("The phone's recogniser did not list its languages.");
	} finally {
		clearTimeout(timer);
	}
}

async function recognise(uri: string, lang: string, signal: AbortSignal): Promise<Heard> {
	const phrases = new Phrases();
	const subscriptions: { remove(): void }[] = [];
	let timer: ReturnType<typeof setTimeout> | undefined;
	const session = new Promise<void>((resolve, reject) => {
		const expectWord = () => {
			clearTimeout(timer);
			timer = setTimeout(
				() => reject(new Refusal("Transcription timed out. Please try again.")),
				PATIENCE_MS,
			);
		};
		subscriptions.push(
			speech.addListener("result", ({ results, isFinal }) => {
				phrases.add(results[0]?.transcript ?? "", isFinal);
				expectWord();
			}),
			speech.addListener("nomatch", () => phrases.add("", true)),
			speech.addListener("error", ({ error, message }) => {
				if (error === "no-speech" || error === "speech-timeout") return;
				const missing = error === "language-not-supported" || error === "service-not-allowed";
				reject(missing ? new NotOffline(howToInstall()) : new Error(message));
			}),
			speech.addListener("end", () => resolve()),
		);
		expectWord();
		speech.start({
			lang,
			requiresOnDeviceRecognition: true,
			continuous: true,
			interimResults: true,
			addsPunctuation: true,
			maxAlternatives: 1,
			audioSource: { uri, sampleRate: SAMPLE_RATE, audioChannels: 1 },
		});
	});
	try {
		await abortable(session, signal);
		return { text: phrases.text, whole: true };
	} catch (failure) {
		speech.abort();
		if (!phrases.text) throw failure;
		return { text: phrases.text, whole: false };
	} finally {
		clearTimeout(timer);
		for (const subscription of subscriptions) subscription.remove();
	}
}
