import { activateKeepAwakeAsync, deactivateKeepAwake } from "expo-keep-awake";

let locks = 0;

/** Keeps the screen on until the returned function is called. Where the system refuses, nothing happens. */
export function keepAwake(): () => void {
	const tag = `reply-${++locks}`;
	const taken = activateKeepAwakeAsync(tag);
	taken.catch(() => {});
	return () => void taken.then(() => deactivateKeepAwake(tag)).catch(() => {});
}
