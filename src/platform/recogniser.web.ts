import { NotOffline, type Recogniser } from "@/src/voice/Voice";

const refuse = () => Promise.reject(new NotOffline("The preview has no on-device recogniser."));

/** The library's web side would send the sound to the browser's cloud service, so it is never imported here. */
export const recogniser: Recogniser = { language: refuse, transcribe: refuse, clearFiles() {} };
