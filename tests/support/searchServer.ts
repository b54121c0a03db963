import { once } from "node:events";
import { createServer, type IncomingHttpHeaders, type ServerResponse } from "node:http";
import type { AddressInfo } from "node:net";
import { text } from "node:stream/consumers";

type Seen = { method: string; url: string; headers: IncomingHttpHeaders; body: string; closed: boolean };
export type Answer = {
	status?: number;
	json?: unknown;
	raw?: string;
	headers?: Record<string, string>;
	stall?: boolean;
};

/** A search service on loopback, which records what it is sent and gives `answer`. */
export async function startSearchServer(answer: Answer = { json: { results: [] } }) {
	const respond = (response: ServerResponse, { status = 200, json, raw, headers, stall }: Answer) => {
		response.writeHead(status, {
			"Access-Control-Allow-Origin": "*",
			"Access-Control-Allow-Headers": "*, Authorization",
			...headers,
		});
		if (stall) response.write("{");
		else response.end(raw ?? JSON.stringify(json));
	};
	const server = createServer(async (request, response) => {
		const { method = "", url = "", headers } = request;
		if (method === "OPTIONS") return respond(response, { status: 204 });
		const seen = { method, url, headers, body: await text(request), closed: false };
		response.on("close", () => Object.assign(seen, { closed: true }));
		service.requests.push(seen);
		respond(response, service.answer);
	});
	await once(server.listen(0, "127.0.0.1"), "listening");
	const service = {
		host: `127.0.0.1:${(server.address() as AddressInfo).port}`,
		answer,
		requests: [] as Seen[],
		async close() {
			server.closeAllConnections();
			await once(server.close(), "close");
		},
	};
	return service;
}
