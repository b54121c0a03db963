import { useSettings } from "@/hooks/useSettings";
import { CONTEXT_SIZES, DEFAULT_SETTINGS, RANGES } from "@/src/settings/rules";
import { Button } from "../ui/Button";
import { Section } from "../ui/Section";
import { SliderSetting } from "./SliderSetting";

/** Each word applies from its value upwards. */
type Words = [from: number, word: string][];

const SAMPLING: { key: keyof typeof RANGES; label: string; hint: string; words: Words }[] = [
	{
		key: "temperature",
		label: "Temperature",
		hint: "How adventurous the wording is.",
		words: [
			[1.4, "Wild"],
			[1, "Creative"],
			[0.5, "Balanced"],
			[0, "Precise"],
		],
	},
	{
		key: "topP",
		label: "Top-P",
		hint: "How unlikely a word may be and still be picked.",
		words: [
			[0.9, "Open"],
			[0.5, "Selective"],
			[0, "Strict"],
		],
	},
	{
		key: "topK",
		label: "Top-K",
		hint: "How many candidates each word is picked from.",
		words: [
			[61, "Many"],
			[16, "Some"],
			[0, "Few"],
		],
	},
];

const CONTEXT_WORDS = ["Short", "Medium", "Long", "Longest"];
const sizeAt = (index: number) => CONTEXT_SIZES[index] ?? DEFAULT_SETTINGS.contextTokens;

export function ReplySettings() {
	const [settings, change] = useSettings();
	const { temperature, topP, topK, contextTokens } = DEFAULT_SETTINGS;
	return (
		<Section title="Replies">
			{SAMPLING.map(({ key, words, ...text }) => (
				<SliderSetting
					{...text}
					key={key}
					value={settings[key]}
					range={RANGES[key]}
					describe={(value) => [
						String(Number(value.toFixed(2))),
						words.find(([from]) => value >= from)?.[1] ?? "",
					]}
					onChange={(value) => change({ [key]: value })}
				/>
			))}
			<SliderSetting
				label="Context size"
				hint="How much of a chat the assistant remembers, in tokens. More takes more memory."
				value={CONTEXT_SIZES.indexOf(settings.contextTokens)}
				range={{
					min: 0,
					max: CONTEXT_SIZES.length - 1,
					step: 1,
					initial: CONTEXT_SIZES.indexOf(contextTokens),
				}}
				describe={(index) => [String(sizeAt(index)), CONTEXT_WORDS[index] ?? ""]}
				onChange={(index) => change({ contextTokens: sizeAt(index) })}
			/>
			<Button
				label="Reset to defaults"
				kind="inset"
				onPress={() => change({ temperature, topP, topK, contextTokens })}
			/>
		</Section>
	);
}
