import { Directory, File, Paths } from "expo-file-system";
import { type BundleAccess, type BundledFile, DAMAGED, isWhole } from "./contents";

const MEGABYTE = 1_000_000;
/** Left free after the copy, so that the database can still be written. */
const HEADROOM = 100 * MEGABYTE;
const POLL_MS = 200;

const open = (name: string) => new File(`asset:///${name}`);

/** The hash in the name tells an update's file from an older one of the same size. */
const installedName = ({ name, sha256 }: BundledFile) => `${sha256.slice(0, 16)}-${name}`;

const totalBytes = (files: BundledFile[]) => files.reduce((sum, { bytes }) => sum + bytes, 0);

function requireSpace(bytes: number): void {
	const shortfall = bytes + HEADROOM - Paths.availableDiskSpace;
	if (shortfall <= 0) return;
	const megabytes = Math.ceil(shortfall / MEGABYTE);
	throw new Error(`There is not enough storage to finish setting up. Free ${megabytes} MB, then try again.`);
}

/** A file gets its real name only once it is whole, so a copy that is cut off is never used. */
async function copyOut(
	file: BundledFile,
	folder: Directory,
	onBytes: (bytes: number) => void,
): Promise<void> {
	const partial = new File(folder, `${installedName(file)}.partial`);
	// The native copy reports no progress.
	const poll = setInterval(() => onBytes(partial.exists ? partial.size : 0), POLL_MS);
	try {
		await open(file.name).copy(partial);
		if (!isWhole(partial, file)) throw new Error(`${file.name} has the wrong size`);
		partial.rename(installedName(file));
	} catch (cause) {
		if (partial.exists) partial.delete();
		// Another app may have filled the disk since the first check.
		requireSpace(file.bytes);
		throw new Error("Setting up did not finish. Try again, and update the app if it keeps failing.", {
			cause,
		});
	} finally {
		clearInterval(poll);
	}
}

async function install(set: string, files: BundledFile[], onCopy: (fraction: number) => void) {
	const folder = new Directory(Paths.document, "bundled", set);
	const installed = (file: BundledFile) => new File(folder, installedName(file));
	const missing = files.filter((file) => !isWhole(installed(file), file));
	const kept = files.filter((file) => !missing.includes(file)).map(installedName);

	// Old versions and unfinished copies go first, so that their space counts as free.
	for (const entry of folder.exists ? folder.list() : []) {
		if (!kept.includes(entry.name)) entry.delete();
	}
	if (missing.length > 0) {
		if (!missing.every(({ name }) => open(name).exists)) throw new Error(DAMAGED);
		const total = totalBytes(missing);
		requireSpace(total);
		folder.create({ intermediates: true, idempotent: true });
		onCopy(0);
		for (const [index, file] of missing.entries()) {
			const done = totalBytes(missing.slice(0, index));
			await copyOut(file, folder, (bytes) => onCopy(Math.min(1, (done + bytes) / total)));
		}
		onCopy(1);
	}
	return files.map(installed);
}

// Installs take turns: one would delete the other's unfinished copy, or count the same free space.
let previous: Promise<unknown> = Promise.resolve();

/** On Android an asset lives inside the package, and native libraries need a real file: copy it once. */
export const access: BundleAccess = {
	open,
	provide(set, files, onCopy) {
		const result = previous.then(() => install(set, files, onCopy));
		previous = result.catch(() => {});
		return result;
	},
};
