import { execFile } from "node:child_process";
import path from "node:path";
import { promisify } from "node:util";

export const projectRoot = path.join(__dirname, "../..");

/** Runs one of Expo's commands with no network, and resolves to what it printed. */
export async function expoCli(
	bin: "cli" | "autolinking",
	args: string[],
	cwd: string,
	env = {},
): Promise<string> {
	const { stdout } = await promisify(execFile)(
		process.execPath,
		[require.resolve(`expo/bin/${bin}`), ...args],
		{
			cwd,
			env: { ...process.env, CI: "1", EXPO_OFFLINE: "1", EXPO_NO_TELEMETRY: "1", ...env },
			maxBuffer: 2 ** 26,
		},
	);
	return stdout;
}
