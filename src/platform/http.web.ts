export const request = (address: string, init: RequestInit) => fetch(address, { ...init, cache: "no-store" });

/** So that the preview can be tried against a search service on the same machine. */
export const ALLOWS_LOOPBACK = true;
