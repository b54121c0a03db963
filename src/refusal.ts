/** A failure whose message is written for the user, and is shown as it is. */
export class Refusal extends Error {}

/** Native modules reject with strings and browsers with events, so a rejection may not be an Error. */
export function causeOf(failure: unknown): string {
	return failure instanceof Error ? failure.message : String(failure);
}

/** The sentence to show for a failure. Only a refusal's own words are trusted to make sense. */
export function explain(failure: unknown, otherwise = "Something went wrong. Please try again."): string {
	return failure instanceof Refusal ? failure.message : otherwise;
}
