/** A stretch of one side of the photo that the detector sees at once. Only `keepFrom` to `keepTo` of it is used. */
export type Tile = { from: number; size: number; keepFrom: number; keepTo: number };

/** The detector takes only multiples of this. */
export const CELL = 32;
const LONGEST = 1600;
const OVERLAP = 192;

/** Cuts a length, a multiple of `CELL`, into overlapping tiles whose kept parts cover it exactly once. */
export function tilesAlong(length: number): Tile[] {
	const count = Math.max(1, Math.ceil((length - OVERLAP) / (LONGEST - OVERLAP)));
	const seam = (index: number) => CELL * Math.round((length * index) / count / CELL);
	return Array.from({ length: count }, (_, index) => {
		const [keepFrom, keepTo] = [seam(index), seam(index + 1)];
		const from = Math.max(0, keepFrom - OVERLAP / 2);
		return { from, size: Math.min(length, keepTo + OVERLAP / 2) - from, keepFrom, keepTo };
	});
}
