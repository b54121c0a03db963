import { openSettings } from "@/src/platform/openSettings";
import { Notice } from "./Notice";

const REASONS = {
	camera: "Hearth is not allowed to use the camera.",
	gallery: "Hearth is not allowed to open your photos.",
	microphone: "Hearth is not allowed to use the microphone.",
};

export function PermissionNotice({ denied }: { denied: keyof typeof REASONS }) {
	return (
		<Notice
			icon="lock-closed-outline"
			text={REASONS[denied]}
			action={{ label: "Open Settings", onPress: openSettings }}
		/>
	);
}
