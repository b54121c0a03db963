// biome-ignore-all lint/plugin: this is the search client's way to the network
// Expo's fetch, since React Native's own follows redirects whatever it is told.
import { type FetchRequestInit, fetch } from "expo/fetch";

/**
 * Expo's fetch has no `cache` option, and both systems would keep the address and the answer on disk.
 * Android's client obeys the header. On iOS, `NoHttpCache.swift` takes the cache away.
 */
export const request = (address: string, init: FetchRequestInit & { headers: Record<string, string> }) =>
	fetch(address, { ...init, headers: { ...init.headers, "Cache-Control": "no-store" } });
