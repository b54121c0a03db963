import AsyncStorage from "@react-native-async-storage/async-storage";

/** What is kept about the app itself. Nothing that the user wrote goes here. */
export type Flags = {
	theme: "system" | "light" | "dark";
	/** Set once the first launch has got past Model status. */
	launched: "yes";
	/** The backend being loaded. Found at launch, it means that the load killed the process. */
	loading: "gpu" | "cpu";
	avoidGpu: "yes";
	/** Something has been deleted from a large database, which has not been written anew since. */
	rewriteOwed: "yes";
	/** The screen that opened the camera or gallery, while that is open. */
	picking: `${"chat" | "entry"} ${string}`;
};

export const flags = {
	get: <K extends keyof Flags>(name: K) => AsyncStorage.getItem(name) as Promise<Flags[K] | null>,
	set: <K extends keyof Flags>(name: K, value: Flags[K]) => AsyncStorage.setItem(name, value),
	clear: (name: keyof Flags) => AsyncStorage.removeItem(name),
};
