import { Icon, type IconName } from "../ui/Icon";
import { SettingRow } from "./SettingRow";

type Props = {
	label: string;
	hint: string;
	icon?: IconName;
	danger?: boolean;
	disabled?: boolean;
	onPress(): void;
};

export function LinkRow({ icon = "chevron-forward", danger, ...row }: Props) {
	return (
		<SettingRow {...row} tone={danger ? "danger" : "text"}>
			<Icon name={icon} size={20} tone={danger ? "danger" : "quiet"} />
		</SettingRow>
	);
}
