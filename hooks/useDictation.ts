import { useFocusEffect } from "expo-router";
import { useCallback, useEffect, useRef } from "react";
import { useServices } from "./useServices";

/** Sends transcripts to `onTranscript` while this screen is in front. Leaving it discards a recording. */
export function useDictation(onTranscript: (text: string) => void) {
	const { dictation } = useServices();
	const latest = useRef(onTranscript);
	useEffect(() => {
		latest.current = onTranscript;
	});
	useFocusEffect(useCallback(() => dictation.serve((text) => latest.current(text)), [dictation]));
	return dictation;
}
