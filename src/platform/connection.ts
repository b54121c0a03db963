import { addNetworkStateListener, getNetworkStateAsync, type NetworkState } from "expo-network";

/** Only a plain no counts: a network that the system has not judged yet is worth a try. */
const offline = ({ isConnected }: NetworkState) => isConnected === false;

export const isOffline = async (): Promise<boolean> => offline(await getNetworkStateAsync());

/** Returns the function that stops listening. */
export function onConnectionChange(listener: (offline: boolean) => void): () => void {
	const subscription = addNetworkStateListener((state) => listener(offline(state)));
	return () => subscription.remove();
}
