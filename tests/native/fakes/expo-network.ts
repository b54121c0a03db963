const listeners = new Set<(state: { isConnected: boolean }) => void>();
let isConnected = true;

export function setConnected(connected: boolean): void {
	isConnected = connected;
	for (const listener of listeners) listener({ isConnected });
}

export const getNetworkStateAsync = async () => ({ isConnected });

export function addNetworkStateListener(listener: (state: { isConnected: boolean }) => void) {
	listeners.add(listener);
	return { remove: () => listeners.delete(listener) };
}
