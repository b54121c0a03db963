import { useStore } from "zustand";
import { report } from "@/src/notices";
import type { GenerationSettings } from "@/src/settings/rules";
import { useServices } from "./useServices";

export function useSettings() {
	const { settings } = useServices();
	const change = (changes: Partial<GenerationSettings>) => void settings.change(changes).catch(report);
	return [useStore(settings.values), change] as const;
}
