import { act, fireEvent, screen } from "@testing-library/react-native";
import { type PanGesture, PointerType } from "react-native-gesture-handler";
import { getByGestureTestId } from "react-native-gesture-handler/jest-utils";
import { fakeMicrophone } from "./fakes/expo-audio";
import { fakeDisk } from "./fakes/expo-file-system";
import { fakeSpeech, type SpeechEvent } from "./fakes/expo-speech-recognition";
import { settle } from "./screens";

export const guess = (transcript: string): SpeechEvent => [
	"result",
	{ isFinal: false, results: [{ transcript }] },
];
export const final = (transcript: string): SpeechEvent => [
	"result",
	{ isFinal: true, results: [{ transcript }] },
];
export const END: SpeechEvent = ["end"];

export const recordingFiles = () => fakeDisk.filesIn("cache").filter((name) => name.endsWith(".wav"));

/** The library's own test helper always lifts the finger, so a hold calls the gesture's handlers itself. */
function touch(handler: "onBegin" | "onUpdate" | "onFinalize", translationX = 0) {
	const { handlers } = getByGestureTestId("microphone") as PanGesture;
	const event = { pointerType: PointerType.TOUCH, translationX, translationY: 0 };
	return act(async () => handlers[handler]?.(event as never, true));
}

export const finger = {
	down: () => touch("onBegin"),
	slide: (distance: number) => touch("onUpdate", -distance),
	up: () => touch("onFinalize"),
};

/** Holds the microphone and speaks, and leaves the finger down. */
export async function speak(seconds = 1, rate?: number): Promise<void> {
	await finger.down();
	await screen.findByText("Recording");
	fakeMicrophone.hear(seconds, rate);
	await settle(450);
}

export async function dictate(...script: SpeechEvent[]): Promise<void> {
	fakeSpeech.script = script;
	await speak();
	await finger.up();
	await settle();
}

/** As a screen reader's double tap does. */
export const activate = () =>
	act(async () => fireEvent(screen.getByLabelText("Microphone"), "accessibilityTap"));

beforeEach(() => {
	fakeMicrophone.reset();
	fakeSpeech.reset();
});
