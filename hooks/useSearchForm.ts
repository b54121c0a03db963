import { useState } from "react";
import { z } from "zod";
import { useStore } from "zustand";
import { explain } from "@/src/refusal";
import { DEFAULT_HEADER, keySchema, serviceSchema } from "@/src/search/service";
import { useServices } from "./useServices";
import { useSettings } from "./useSettings";

type Fields = { key: string; address: string; header: string; body: string };

const formSchema = serviceSchema.extend({ key: keySchema.nullable() });

/** The search account's form. A saved key is never read back: an empty field keeps it. */
export function useSearchForm() {
	const { search } = useServices();
	const [{ searchService }] = useSettings();
	const hasKey = useStore(search.hasKey);
	const [edits, setEdits] = useState<Partial<Fields>>({});
	const [errors, setErrors] = useState<Partial<Record<keyof Fields, string[]>>>({});
	const [outcome, setOutcome] = useState<{ text: string; tone: "quiet" | "good" | "danger" } | null>(null);
	const values: Fields = {
		key: "",
		address: "",
		header: DEFAULT_HEADER,
		body: "",
		...searchService,
		...edits,
	};

	const attempt = (work: () => Promise<string>) => {
		setOutcome({ text: "Working…", tone: "quiet" });
		work().then(
			(text) => setOutcome({ text, tone: "good" }),
			(failure) => setOutcome({ text: explain(failure), tone: "danger" }),
		);
	};
	const saveThen = (next: () => Promise<string>) => {
		const parsed = formSchema.safeParse({ ...values, key: hasKey && !values.key.trim() ? null : values.key });
		setErrors(parsed.success ? {} : z.flattenError(parsed.error).fieldErrors);
		if (!parsed.success) return setOutcome(null);
		const { key, ...service } = parsed.data;
		attempt(async () => {
			await search.save(service, key);
			setEdits({});
			return next();
		});
	};

	return {
		hasKey,
		outcome,
		field: (name: keyof Fields) => ({
			value: values[name],
			error: errors[name]?.[0],
			onChangeText(text: string) {
				setEdits((before) => ({ ...before, [name]: text }));
				setErrors((before) => ({ ...before, [name]: undefined }));
			},
		}),
		save: () => saveThen(async () => "Key saved"),
		test: () => saveThen(async () => `The key works. Results found: ${(await search.test()).length}`),
		remove: () => attempt(() => search.forgetKey().then(() => "Key removed")),
	};
}
