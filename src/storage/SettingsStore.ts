import type { Database } from "./Database";
import { upsertRow } from "./rows";

/** The single row of settings. Their rules belong to the settings feature, which checks what it reads. */
export class SettingsStore {
	constructor(private readonly database: Database) {}

	async read(): Promise<unknown> {
		const row = await this.database.read((sql) =>
			sql.getFirstAsync<{ value: string }>("SELECT value FROM settings"),
		);
		return JSON.parse(row?.value ?? "{}");
	}

	async write(settings: object): Promise<void> {
		await this.database.write((sql) =>
			upsertRow(sql, "settings", "id", { id: 1, value: JSON.stringify(settings) }),
		);
	}
}
