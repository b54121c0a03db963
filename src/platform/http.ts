// Expo's fetch, since React Native's own follows redirects whatever it is told.
export { fetch as request } from "expo/fetch";

export const ALLOWS_LOOPBACK: boolean = false;
