// biome-ignore-all lint/plugin: this is the search client's way to the network
export const request = (address: string, init: RequestInit) => fetch(address, { ...init, cache: "no-store" });
