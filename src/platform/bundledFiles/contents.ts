import type { File } from "expo-file-system";
import { z } from "zod";

const fileSchema = z.object({ name: z.string(), bytes: z.number(), sha256: z.string() });
const setSchema = z.object({ id: z.string(), files: z.record(z.string(), fileSchema) });

export type BundledFile = z.infer<typeof fileSchema>;

/** Files that belong together, by role, as plugins/withBundledFiles.ts lists them in the app. */
export type BundledSet = z.infer<typeof setSchema>;

/** How a platform reaches the files inside the app. */
export type BundleAccess = {
	open(name: string): File;
	/** Resolves to a whole file on disk for each of `files`, in the same order. */
	provide(set: string, files: BundledFile[], onCopy: (fraction: number) => void): Promise<File[]>;
};

export const DAMAGED =
	"Some of Hearth's own files are missing or damaged. Export your data in Settings, then reinstall the app.";

/** Null when this build does not carry the set. */
export async function readSet(access: BundleAccess, set: string): Promise<BundledSet | null> {
	try {
		const contents = JSON.parse(await access.open("bundled-files.json").text());
		return z.record(z.string(), setSchema).parse(contents)[set] ?? null;
	} catch (cause) {
		throw new Error(DAMAGED, { cause });
	}
}

/** Size is the check because hashing takes too long on a phone, and llama.rn accepts a file cut short. */
export function isWhole(file: File, { bytes }: BundledFile): boolean {
	return file.exists && file.size === bytes;
}
