import { useEffect, useState } from "react";
import { isOffline, onConnectionChange } from "@/src/platform/connection";

export function useOffline(): boolean {
	const [offline, setOffline] = useState(false);
	useEffect(() => {
		// If the system cannot say, the search itself finds out.
		isOffline().then(setOffline, () => {});
		return onConnectionChange(setOffline);
	}, []);
	return offline;
}
