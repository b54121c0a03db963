import { Tabs } from "expo-router";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { usePalette } from "@/theme";
import { Icon } from "../ui/Icon";

const TABS = [
	{ name: "index", title: "Chats", icon: "chatbubbles" },
	{ name: "diary", title: "Diary", icon: "book" },
	{ name: "settings", title: "Settings", icon: "settings" },
] as const;

export function TabBar() {
	const colors = usePalette();
	const { bottom } = useSafeAreaInsets();
	return (
		<Tabs
			screenOptions={{
				headerShown: false,
				tabBarHideOnKeyboard: true,
				tabBarActiveTintColor: colors.text,
				tabBarInactiveTintColor: colors.quiet,
				tabBarLabelPosition: "below-icon",
				tabBarLabelStyle: { fontFamily: "System", fontSize: 12, lineHeight: 16, fontWeight: "600" },
				tabBarStyle: { height: 60 + bottom, paddingTop: 2, borderTopColor: colors.inset },
			}}
		>
			{TABS.map(({ name, title, icon }) => (
				<Tabs.Screen
					key={name}
					name={name}
					options={{
						title,
						tabBarAccessibilityLabel: title,
						tabBarIcon: ({ focused }) => (
							<Icon name={focused ? icon : `${icon}-outline`} size={24} tone={focused ? "text" : "quiet"} />
						),
					}}
				/>
			))}
		</Tabs>
	);
}
