import { useEffect, useState } from "react";
import type { Attachment, Reading } from "@/src/storage/records";
import { useServices } from "./useServices";

type Found = { status: "loading" | "deleted" | "failed" } | { status: "found"; photo: Attachment };

/** A stored photo, as it was when the screen opened. */
export function usePhoto(id: string): Found {
	const { storage } = useServices();
	const [found, setFound] = useState<Found>({ status: "loading" });
	useEffect(() => {
		storage.photos.find(id).then(
			(photo) => setFound(photo ? { status: "found", photo } : { status: "deleted" }),
			() => setFound({ status: "failed" }),
		);
	}, [storage, id]);
	return found;
}

export type PhotoText =
	| { status: "hidden" | "reading" | "no-reader" | "failed" | "foreign" | "empty" }
	| { status: "read"; reading: Reading };

function outcomeOf(reading: Reading | null, hasReader: boolean): PhotoText {
	if (!reading) return { status: hasReader ? "failed" : "no-reader" };
	if (reading.outcome === "foreign") return { status: "foreign" };
	return reading.lines.length > 0 ? { status: "read", reading } : { status: "empty" };
}

/** A photo's text while `wanted`. Leaving does not stop the reader, since a reply may be waiting for it too. */
export function usePhotoText(photo: Attachment, wanted: boolean): PhotoText {
	const { photos, hasReader } = useServices();
	const [text, setText] = useState<PhotoText>({ status: "reading" });
	useEffect(() => {
		if (!wanted) return;
		let current = true;
		void photos.reading(photo).then((reading) => current && setText(outcomeOf(reading, hasReader)));
		return () => {
			current = false;
			setText({ status: "reading" });
		};
	}, [photos, hasReader, photo, wanted]);
	return wanted ? text : { status: "hidden" };
}
