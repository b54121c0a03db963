import { getRandomValues } from "expo-crypto";
import { v4 } from "uuid";

export const newId = (): string => v4({ random: getRandomValues(new Uint8Array(16)) });
