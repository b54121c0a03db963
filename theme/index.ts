import { createContext, use } from "react";
import { StyleSheet } from "react-native";
import { type Palette, palettes } from "./tokens";

export * from "./tokens";

export const SchemeContext = createContext<keyof typeof palettes>("light");

export function usePalette(): Palette {
	return palettes[use(SchemeContext)];
}

/** Builds a component's styles once for each theme, and returns the hook that picks between them. */
export function themed<T extends StyleSheet.NamedStyles<T>>(build: (colors: Palette) => T): () => T {
	const sheets = {
		light: StyleSheet.create(build(palettes.light)),
		dark: StyleSheet.create(build(palettes.dark)),
	};
	return function useSheet() {
		return sheets[use(SchemeContext)];
	};
}
