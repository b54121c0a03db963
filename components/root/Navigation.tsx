import { router, Stack } from "expo-router";
import { useEffect } from "react";
import { StyleSheet, View } from "react-native";
import { useServices } from "@/hooks/useServices";

export function Navigation() {
	const { interrupted } = useServices();
	useEffect(() => {
		if (interrupted) router.push(`/${interrupted.screen}/${interrupted.id}`);
	}, [interrupted]);
	return (
		<View role="main" style={StyleSheet.absoluteFill}>
			<Stack screenOptions={{ headerShown: false }} />
		</View>
	);
}
