import { ImpactFeedbackStyle, impactAsync, NotificationFeedbackType, notificationAsync } from "expo-haptics";

// A phone with no vibrator rejects, and that is no reason to tell anyone.
const ignore = () => {};

export const haptics = {
	press: () => void impactAsync(ImpactFeedbackStyle.Light).catch(ignore),
	swipe: () => void impactAsync(ImpactFeedbackStyle.Medium).catch(ignore),
	success: () => void notificationAsync(NotificationFeedbackType.Success).catch(ignore),
};
