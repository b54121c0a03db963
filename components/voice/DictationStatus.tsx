export function DictationStatus() {
	return null;
}
