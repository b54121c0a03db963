import { useEffect, useState } from "react";
import { useDebouncedCallback } from "use-debounce";
import { EntryEditor } from "@/src/diary/EntryEditor";
import { report } from "@/src/notices";
import { onForegroundChange } from "@/src/platform/foreground";
import { useServices } from "./useServices";

const AFTER_TYPING_MS = 1000;
const WHILE_TYPING_MS = 3000;

/** Opens an entry, and saves it after a pause, every few seconds of typing, and on leaving the screen or the app. */
export function useEntryEditor(id: string): EntryEditor {
	const services = useServices();
	const [editor] = useState(() => new EntryEditor(id, services));
	const saveSoon = useDebouncedCallback(() => editor.save().catch(report), AFTER_TYPING_MS, {
		maxWait: WHILE_TYPING_MS,
	});
	useEffect(() => {
		const saveNow = () => void editor.save().catch(report);
		editor.load().catch(report);
		const subscriptions = [
			editor.state.subscribe(
				({ entry, saved }, before) => saved === "changed" && entry !== before.entry && saveSoon(),
			),
			onForegroundChange(saveNow),
		];
		return () => {
			for (const unsubscribe of subscriptions) unsubscribe();
			saveNow();
		};
	}, [editor, saveSoon]);
	return editor;
}
