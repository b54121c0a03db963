/** Mono 16-bit sound. */
export type Sound = { samples: Int16Array; rate: number };

export type Microphone = {
	/** `prompted` is a yes that the user has only just given, so the press that asked for it is over. */
	permission(): Promise<"granted" | "prompted" | "denied">;
	/** Resolves, once the microphone is live, to the function that turns it off. */
	open(onSound: (sound: Sound) => void): Promise<() => void>;
};

/** `whole` is false when the recogniser gave up part of the way through. */
export type Heard = { text: string; whole: boolean };

export type Recogniser = {
	/** The installed language nearest to the phone's. Rejects with `NotOffline` when there is none. */
	language(): Promise<string>;
	/** Never leaves the device, and leaves no file behind. */
	transcribe(wav: Uint8Array, language: string, signal: AbortSignal): Promise<Heard>;
	/** Removes the recording that a killed app left on disk. */
	clearFiles(): void;
};

export type Voice = { microphone: Microphone; recogniser: Recogniser };

/** Recognition on the device cannot be promised. The message gives the user the reason. */
export class NotOffline extends Error {}

export const SAMPLE_RATE = 16_000;
export const MAX_SECONDS = 120;
