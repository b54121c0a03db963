import { Platform, type ViewProps } from "react-native";
import type { Shift } from "@/src/vision/area";

type Steering = {
	/** One step, as a unit shift. */
	move(direction: Shift): void;
	/** 1 is larger. */
	resize(direction: 1 | -1): void;
};

/** The twins of a drag and a pinch: a screen reader's actions on a phone, and the arrow, + and - keys in a browser. */
export function steering({ move, resize }: Steering): ViewProps {
	const steps = [
		{ name: "left", label: "Move left", keys: ["ArrowLeft"], run: () => move({ x: -1, y: 0 }) },
		{ name: "right", label: "Move right", keys: ["ArrowRight"], run: () => move({ x: 1, y: 0 }) },
		{ name: "up", label: "Move up", keys: ["ArrowUp"], run: () => move({ x: 0, y: -1 }) },
		{ name: "down", label: "Move down", keys: ["ArrowDown"], run: () => move({ x: 0, y: 1 }) },
		{ name: "increment", label: "Larger", keys: ["+", "="], run: () => resize(1) },
		{ name: "decrement", label: "Smaller", keys: ["-"], run: () => resize(-1) },
	];
	const onKeyDown = (event: KeyboardEvent) => {
		const step = steps.find(({ keys }) => keys.includes(event.key));
		if (!step || event.ctrlKey || event.metaKey || event.altKey) return;
		event.preventDefault();
		step.run();
	};
	return {
		accessible: true,
		accessibilityActions: steps.map(({ name, label }) => ({ name, label })),
		onAccessibilityAction: ({ nativeEvent }) =>
			steps.find(({ name }) => name === nativeEvent.actionName)?.run(),
		...(Platform.OS === "web" && { tabIndex: 0, onKeyDown }),
	};
}
