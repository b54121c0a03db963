import * as Linking from "expo-linking";
import { report } from "@/src/notices";

export const openSettings = (): void => void Linking.openSettings().catch(report);
