import { archiveFile } from "@/src/platform/archiveFile";

/** Deletes exported zips and the document picker's copies, which would outlive what the user deletes. */
export const clearExports = (): Promise<void> => archiveFile.clear();
