import type { AudioStreamBuffer } from "expo-audio";

type Options = { sampleRate: number; channels: number; encoding: string };

const fresh = () => ({
	granted: true,
	/** How the user answers the system's prompt. */
	answer: async () => false,
	/** Settles when the hardware has started, or has failed to. */
	starting: async () => {},
	streams: [] as AudioStream[],
});

export const fakeMicrophone = {
	...fresh(),
	reset: () => void Object.assign(fakeMicrophone, fresh()),
	isLive: () => fakeMicrophone.streams.some((stream) => stream.isStreaming),
	/** Delivers a 440 Hz tone. */
	hear(seconds: number, sampleRate = 16_000) {
		const { buffer } = Int16Array.from(
			{ length: seconds * sampleRate },
			(_, index) => 10_000 * Math.sin((2 * Math.PI * 440 * index) / sampleRate),
		);
		for (const stream of fakeMicrophone.streams)
			if (stream.isStreaming) stream.listener?.({ data: buffer, sampleRate, channels: 1, timestamp: 0 });
	},
};

class AudioStream {
	isStreaming = false;
	released = false;
	listener?: (buffer: AudioStreamBuffer) => void;

	constructor(readonly options: Options) {
		fakeMicrophone.streams.push(this);
	}
	addListener(event: string, listener: (buffer: AudioStreamBuffer) => void) {
		if (event === "audioStreamBuffer") this.listener = listener;
		return { remove: () => Object.assign(this, { listener: undefined }) };
	}
	async start() {
		if (!fakeMicrophone.granted) throw new Error("Recording permission has not been granted");
		await fakeMicrophone.starting();
		this.isStreaming = true;
	}
	stop() {
		if (this.released) throw new Error("The shared object was released");
		this.isStreaming = false;
	}
	release() {
		this.released = true;
	}
}

export const AudioModule = { AudioStream };

export const getRecordingPermissionsAsync = async () => ({ granted: fakeMicrophone.granted });

export async function requestRecordingPermissionsAsync() {
	fakeMicrophone.granted ||= await fakeMicrophone.answer();
	return getRecordingPermissionsAsync();
}
