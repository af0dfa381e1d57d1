import { ClockRotateRightIcon } from '../../assets/icons';
import { SettingRow } from '../../components/molecules/SettingRow';

export function ShareLogRow({ onOpen }: { onOpen(): void }) {
    return (
        <SettingRow
            icon={ClockRotateRightIcon}
            title="Share log"
            subtitle="What left this phone, and when"
            onPress={onOpen}
        />
    );
}
