import { createStore } from "zustand/vanilla";
import { explain } from "./refusal";

/** The latest thing to tell the user in passing. The root of the app shows it as a toast. */
export const notices = createStore<{ text: string } | null>(() => null);

export const notify = (text: string): void => notices.setState({ text }, true);

export const report = (failure: unknown): void => notify(explain(failure));
