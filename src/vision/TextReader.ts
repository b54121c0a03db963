import type { Reading } from "@/src/storage/records";

export type Pixels = { data: Uint8Array; width: number; height: number };

/** Reads the text in upright RGBA pixels. It rejects when it cannot load, or soon after `signal` aborts. */
export type TextReader = (pixels: Pixels, signal: AbortSignal) => Promise<Reading>;
