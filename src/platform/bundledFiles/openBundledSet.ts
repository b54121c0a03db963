import { access } from "./access";
import { DAMAGED, readSet } from "./contents";

type OpenSet<Role extends string> = {
	id: string;
	/** Resolves to absolute paths of whole files. A rejection's message is written for the user. */
	locate(onCopy: (fraction: number) => void): Promise<Record<Role, string>>;
};

/** llama.rn and ONNX Runtime take a path as it is, and do not decode a URI's escapes. */
const pathOf = (uri: string) => decodeURIComponent(uri.replace(/^file:\/\//, ""));

/** Opens a set of files that the build put inside the app. Null when this build does not carry it. */
export async function openBundledSet<Role extends string>(
	name: string,
	roles: Role[],
): Promise<OpenSet<Role> | null> {
	const set = await readSet(access, name);
	if (!set) return null;
	const files = roles.flatMap((role) => set.files[role] ?? []);
	if (files.length < roles.length) throw new Error(DAMAGED);
	return {
		id: set.id,
		async locate(onCopy) {
			const provided = await access.provide(name, files, onCopy);
			const paths = provided.map((file, index) => [roles[index], pathOf(file.uri)]);
			return Object.fromEntries(paths);
		},
	};
}
