import { router, Stack } from "expo-router";
import { useEffect } from "react";
import { useServices } from "@/hooks/useServices";

export function Navigation() {
	const { interrupted } = useServices();
	useEffect(() => {
		if (interrupted) router.push(`/${interrupted.screen}/${interrupted.id}`);
	}, [interrupted]);
	return <Stack screenOptions={{ headerShown: false }} />;
}
