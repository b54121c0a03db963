import { createStore } from "zustand";
import type { IconName } from "./Icon";

export type MenuItem = { label: string; icon: IconName; danger?: boolean; onPress(): void };

export type Question = {
	title: string;
	message?: string;
	action: string;
	danger?: boolean;
	/** Asks for a line of text too, and holds the action back until `accepts` agrees. */
	field?: { label: string; initial?: string; maxLength?: number; accepts(text: string): boolean };
	onConfirm(text: string): void;
};

type Overlay =
	| { kind: "menu"; title: string; items: MenuItem[] }
	| { kind: "text"; title: string; text: string }
	| ({ kind: "question" } & Question);

/** One overlay at a time, in one modal: iOS cannot present a second while the first is leaving. */
export const overlay = createStore<Overlay | null>(() => null);

const show = (next: Overlay | null) => overlay.setState(next, true);

export const closeOverlay = () => show(null);
export const showMenu = (title: string, items: MenuItem[]) => show({ kind: "menu", title, items });
export const showText = (title: string, text: string) => show({ kind: "text", title, text });
export const ask = (question: Question) => show({ kind: "question", ...question });
