import { useNavigation } from "expo-router";
import { usePreventRemove } from "expo-router/react-navigation";
import { useStore } from "zustand";
import type { EntryEditor } from "@/src/diary/EntryEditor";
import { BODY_LIMIT } from "@/src/storage/records";
import { ask } from "../ui/overlays";

/** Asks before leaving an entry that cannot be saved. One that can is saved on the way out. */
export function useUnsavedGuard(editor: EntryEditor): void {
	const navigation = useNavigation();
	const atRisk = useStore(
		editor.state,
		({ entry, saved }) => saved === "failed" || (entry?.body.length ?? 0) > BODY_LIMIT,
	);
	usePreventRemove(atRisk, ({ data }) =>
		ask({
			title: "Leave without saving?",
			message: "Your latest changes could not be saved, and will be lost.",
			action: "Leave",
			danger: true,
			onConfirm: () => navigation.dispatch(data.action),
		}),
	);
}
