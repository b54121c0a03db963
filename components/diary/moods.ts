import type { DiaryEntry } from "@/src/storage/records";
import type { Tone } from "@/theme";
import type { IconName } from "../ui/Icon";

export const MOODS: { value: DiaryEntry["mood"]; label: string; icon?: IconName; tone: Tone }[] = [
	{ value: "none", label: "No mood", tone: "quiet" },
	{ value: "good", label: "Good", icon: "sunny-outline", tone: "good" },
	{ value: "neutral", label: "Neutral", icon: "cloud-outline", tone: "quiet" },
	{ value: "low", label: "Low", icon: "rainy-outline", tone: "info" },
];
