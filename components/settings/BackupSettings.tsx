import { useState } from "react";
import { useServices } from "@/hooks/useServices";
import { exportData } from "@/src/backup/exportData";
import type { Progress } from "@/src/backup/format";
import { type Added, importData } from "@/src/backup/importData";
import { announce } from "@/src/platform/announce";
import { keepAwake } from "@/src/platform/keepAwake";
import { explain } from "@/src/refusal";
import { ProgressBar } from "../ui/ProgressBar";
import { Text } from "../ui/Text";
import { LinkRow } from "./LinkRow";

type Outcome = { text: string; tone: "text" | "danger" };

const counted = (count: number, one: string, many: string) =>
	`${count.toLocaleString("en")} ${count === 1 ? one : many}`;

function describeImport({ chats, messages, entries }: Added): string {
	if (chats + messages + entries === 0)
		return "Imported. Every chat and entry was already here, and is up to date.";
	return `Imported ${counted(chats, "chat", "chats")}, ${counted(messages, "message", "messages")} and ${counted(entries, "entry", "entries")}.`;
}

export function BackupSettings() {
	const services = useServices();
	const [work, setWork] = useState<{ label: string; percent: number } | null>(null);
	const [outcome, setOutcome] = useState<Outcome | null>(null);

	async function run(label: string, failed: string, job: (onProgress: Progress) => Promise<Outcome | null>) {
		const allowSleep = keepAwake();
		let shown = 0;
		setOutcome(null);
		setWork({ label, percent: shown });
		const result = await job((fraction) => {
			const percent = Math.floor(fraction * 100);
			if (percent > shown) setWork({ label, percent });
			shown = percent;
		}).catch((failure): Outcome => ({ text: explain(failure, failed), tone: "danger" }));
		allowSleep();
		setWork(null);
		setOutcome(result);
		if (result) announce(result.text);
	}

	const startExport = () =>
		run("Exporting", "The export could not be made. Please try again.", async (onProgress) => {
			const { lostPhotos } = await exportData(services.storage, onProgress);
			if (lostPhotos === 0) return null;
			return {
				text: `The export lacks ${counted(lostPhotos, "photo", "photos")} that could not be read.`,
				tone: "danger",
			};
		});

	const startImport = () =>
		run("Importing", "The import did not finish. Please try again.", async (onProgress) => {
			const added = await importData(services, onProgress);
			return added && { text: describeImport(added), tone: "text" };
		});

	return (
		<>
			<Text variant="small" tone="quiet">
				Your phone's own backup is off for Hearth, so an export is the only way to a new phone. The zip is not
				encrypted: anyone who has it can read it.
			</Text>
			<LinkRow
				label="Export"
				hint="Save your chats, diary and photos as one zip."
				icon="share-outline"
				disabled={work !== null}
				onPress={startExport}
			/>
			<LinkRow
				label="Import"
				hint="Add an export to what is here, without duplicates."
				icon="download-outline"
				disabled={work !== null}
				onPress={startImport}
			/>
			{work && <ProgressBar label={work.label} fraction={work.percent / 100} />}
			{outcome && (
				<Text variant="smallStrong" tone={outcome.tone}>
					{outcome.text}
				</Text>
			)}
		</>
	);
}
