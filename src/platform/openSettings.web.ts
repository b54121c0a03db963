import { notify } from "@/src/notices";

export const openSettings = (): void => notify("Allow it in your browser’s settings for this page.");
