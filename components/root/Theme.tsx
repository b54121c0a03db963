import { DarkTheme, DefaultTheme, ThemeProvider } from "expo-router";
import { StatusBar } from "expo-status-bar";
import { setBackgroundColorAsync } from "expo-system-ui";
import { type ReactNode, useEffect } from "react";
import { Appearance, useColorScheme } from "react-native";
import { useStore } from "zustand";
import { useServices } from "@/hooks/useServices";
import type { ThemeChoice } from "@/src/settings/Settings";
import { palettes, SchemeContext } from "@/theme";

export function Theme({ choice = "system", children }: { choice?: ThemeChoice; children: ReactNode }) {
	const system = useColorScheme() === "dark" ? "dark" : "light";
	const scheme = choice === "system" ? system : choice;
	const base = scheme === "dark" ? DarkTheme : DefaultTheme;
	const { page, text, border } = palettes[scheme];

	// The keyboard and the pickers take their look from the system. A browser has no such switch.
	useEffect(() => Appearance.setColorScheme?.(choice === "system" ? "unspecified" : choice), [choice]);
	useEffect(() => void setBackgroundColorAsync(page), [page]);

	return (
		<SchemeContext value={scheme}>
			<ThemeProvider
				value={{ ...base, colors: { ...base.colors, background: page, card: page, text, border } }}
			>
				<StatusBar style={scheme === "dark" ? "light" : "dark"} />
				{children}
			</ThemeProvider>
		</SchemeContext>
	);
}

export function ChosenTheme({ children }: { children: ReactNode }) {
	return <Theme choice={useStore(useServices().settings.theme)}>{children}</Theme>;
}
