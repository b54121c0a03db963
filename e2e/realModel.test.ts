import assert from "node:assert/strict";
import { type TestContext, test } from "node:test";
import { obtainModel } from "@/scripts/models/obtain";
import { drawSign } from "@/tests/support/drawImage";
import { startPreview } from "./support/preview";
import { previewSuite } from "./support/suite";
import { attach, button, converse, newChat, openTab, replyTo, setSlider, tap } from "./support/user";

const model = obtainModel("smolvlm-256m");
const visit = previewSuite(async () => startPreview({ model: { ...(await model), note: null } }));

/** The app on the test model, with chance taken out of its replies. Null where the model cannot be had. */
async function openApp(t: TestContext) {
	if (!(await model.catch((failure) => t.skip(`The test model cannot be had: ${failure.message}`))))
		return null;
	const page = await visit(t);
	await openTab(page, "Settings");
	await setSlider(page, "Temperature", 0);
	await openTab(page, "Chats");
	return page;
}

test("Acceptance 1 on the real model: a question is answered with no request off loopback", async (t) => {
	const page = await openApp(t);
	if (!page) return;
	await newChat(page);
	assert.match(await converse(page, "What is photosynthesis?"), /plant|light/i);
	await page.getByTestId("reply-done").waitFor();
});

test("Acceptance 3 on the real model: a photo of a sign, sent with no text, is read or described", async (t) => {
	const page = await openApp(t);
	if (!page) return;
	await newChat(page);
	await attach(page, await drawSign({ text: "OPEN", width: 900, height: 400 }));
	assert.match(await replyTo(page, () => tap(page, "Send")), /\bopen\b/i);
	await button(page, "Photo").waitFor();
	assert.match(await converse(page, "What colour is the background?"), /red/i);
});
