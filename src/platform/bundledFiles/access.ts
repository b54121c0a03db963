import { File, Paths } from "expo-file-system";
import { type BundleAccess, DAMAGED, isWhole } from "./contents";

const open = (name: string) => new File(Paths.bundle, name);

/** On iOS a bundle's resources are ordinary files, and are used where they are. */
export const access: BundleAccess = {
	open,
	async provide(_set, files) {
		if (!files.every((file) => isWhole(open(file.name), file))) throw new Error(DAMAGED);
		return files.map(({ name }) => open(name));
	},
};
