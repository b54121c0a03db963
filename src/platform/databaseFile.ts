import { File, FileMode, Paths } from "expo-file-system";

// The layouts are those of https://sqlite.org/fileformat2.html.
const HEADER_BYTES = { database: 100, log: 32, frame: 24 };
/** SQLite never writes the page at this offset. */
const LOCK_OFFSET = 2 ** 30;

function readAt(file: File, offset: number, length: number): DataView {
	const handle = file.open(FileMode.ReadOnly);
	try {
		handle.offset = offset;
		const bytes = handle.readBytes(length);
		return new DataView(bytes.buffer, bytes.byteOffset, bytes.byteLength);
	} finally {
		handle.close();
	}
}

function pagesIn(log: File, pageSize: number): Set<number> {
	const pages = new Set<number>();
	const frame = HEADER_BYTES.frame + pageSize;
	const size = log.exists ? log.size : 0;
	for (let at = HEADER_BYTES.log; at + frame <= size; at += frame) pages.add(readAt(log, at, 4).getUint32(0));
	return pages;
}

/**
 * Whether a database, which must not be open, has lost its end. SQLite reads a cut page as zeros, misses any
 * cut while there is a write-ahead log, and deletes the log of an empty file.
 */
export function isCutShort(name: string): boolean {
	const file = new File(Paths.document, "SQLite", name);
	const log = new File(Paths.document, "SQLite", `${name}-wal`);
	const size = file.exists ? file.size : 0;
	if (size < HEADER_BYTES.database) return size > 0 || (log.exists && log.size > 0);
	const header = readAt(file, 0, HEADER_BYTES.database);
	const [pageSize, pageCount] = [header.getUint16(16), header.getUint32(28)];
	const whole = Math.floor(size / pageSize);
	if (whole >= pageCount) return false;
	// A checkpoint that was killed leaves a short file too, but then the log still has the missing pages.
	const logged = pagesIn(log, pageSize).add(LOCK_OFFSET / pageSize + 1);
	for (let page = whole + 1; page <= pageCount; page++) if (!logged.has(page)) return true;
	return false;
}

/** On a phone nothing else ever has the database open. */
export const untilDatabaseIsFree = async (): Promise<void> => {};
