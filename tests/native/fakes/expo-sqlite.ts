import { mkdirSync } from "node:fs";
import { join } from "node:path";
import BetterSqlite from "better-sqlite3";
import { Paths } from "./expo-file-system";

type Values = unknown[] | Record<string, unknown>;

/** expo-sqlite keeps the `$` in a parameter's name, and better-sqlite3 drops it. */
const bind = (values: Values) =>
	Array.isArray(values)
		? values
		: Object.fromEntries(Object.entries(values).map(([key, value]) => [key.slice(1), value]));

export const connections = new Set<BetterSqlite.Database>();

export const databasePath = (name = "hearth.db") => join(Paths.document.path, "SQLite", name);

/** expo-sqlite's asynchronous calls, on real SQLite in a real file. */
export async function openDatabaseAsync(name: string) {
	mkdirSync(join(Paths.document.path, "SQLite"), { recursive: true });
	const db = new BetterSqlite(databasePath(name));
	// As on a phone, and unlike better-sqlite3's own default.
	db.pragma("foreign_keys = OFF");
	connections.add(db);
	return {
		execAsync: async (source: string) => void db.exec(source),
		runAsync: async (source: string, values: Values = []) => db.prepare(source).run(bind(values)),
		getAllAsync: async (source: string, values: Values = []) => db.prepare(source).all(bind(values)),
		getFirstAsync: async (source: string, values: Values = []) =>
			db.prepare(source).get(bind(values)) ?? null,
		closeAsync: async () => {
			connections.delete(db);
			db.close();
		},
	};
}
