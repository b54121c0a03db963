import type { SQLiteBindValue } from "expo-sqlite";
import type { Sql } from "./Database";

type Row = Record<string, SQLiteBindValue>;

/** Inserts a row whose keys are its columns. `onConflict` is SQL, and never comes from a user. */
export function insertRow(sql: Sql, table: string, row: Row, onConflict = "") {
	const columns = Object.keys(row);
	return sql.runAsync(
		`INSERT INTO ${table} (${columns.join(", ")}) VALUES (${columns.map(() => "?").join(", ")}) ${onConflict}`,
		Object.values(row),
	);
}

/** Inserts rows that share their columns, in order and in one call. Values are text, numbers or null. */
export async function insertRows(sql: Sql, table: string, rows: Row[], onConflict: string): Promise<void> {
	if (!rows[0]) return;
	const columns = Object.keys(rows[0]);
	await sql.runAsync(
		`INSERT INTO ${table} (${columns.join(", ")})
		SELECT ${columns.map((_, index) => `value ->> ${index}`).join(", ")} FROM json_each(?) WHERE true ${onConflict}`,
		[JSON.stringify(rows.map((row) => columns.map((column) => row[column])))],
	);
}

/** Inserts a row, or updates the one that has the same `key`. */
export function upsertRow(sql: Sql, table: string, key: string, row: Row) {
	const updates = Object.keys(row).map((column) => `${column} = excluded.${column}`);
	return insertRow(sql, table, row, `ON CONFLICT (${key}) DO UPDATE SET ${updates.join(", ")}`);
}

export const toJson = (value: object | null): string | null => value && JSON.stringify(value);
