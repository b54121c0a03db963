/** One run of an ONNX model with a single input and a single output. */
export type Run = (
	input: Float32Array,
	dims: number[],
) => Promise<{ data: Float32Array; dims: readonly number[] }>;

/** PP-OCR's two models. `alphabet` holds neither the blank nor the space, which are the first and last classes. */
export type ReaderModels = { detect: Run; recognise: Run; alphabet: string[] };
