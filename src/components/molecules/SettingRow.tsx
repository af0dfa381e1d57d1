import { StyleSheet } from 'react-native';

import { SCREEN_MARGIN } from '../../theme/metrics';
import { useColors } from '../../theme/theme';
import type { IconSource } from '../atoms/Icon';
import { IconBadge } from '../atoms/IconBadge';
import { Toggle } from '../atoms/Toggle';
import { ListRow, type ListRowProps } from './ListRow';

interface SettingRowProps extends Omit<ListRowProps, 'leading' | 'titleColor' | 'style'> {
    icon: IconSource;
    isDestructive?: boolean;
}

/** A row with a ringed icon. It extends into the screen margin, so that its pressed state spans the screen. */
export function SettingRow({ icon, isDestructive, ...rowProps }: SettingRowProps) {
    const colors = useColors();

    return (
        <ListRow
            leading={<IconBadge icon={icon} shape="ring" tone={isDestructive ? 'danger' : 'neutral'} />}
            titleColor={isDestructive ? colors.danger : undefined}
            style={styles.row}
            {...rowProps}
        />
    );
}

interface SwitchRowProps extends Pick<SettingRowProps, 'icon' | 'title' | 'subtitle' | 'isDisabled'> {
    isOn: boolean;
    onChange(isOn: boolean): void;
}

export function SwitchRow({ isOn, onChange, ...rowProps }: SwitchRowProps) {
    return (
        <SettingRow
            role="switch"
            aria-checked={isOn}
            trailing={<Toggle isOn={isOn} />}
            onPress={() => onChange(!isOn)}
            {...rowProps}
        />
    );
}

const styles = StyleSheet.create({
    row: { marginHorizontal: -SCREEN_MARGIN, paddingHorizontal: SCREEN_MARGIN, paddingVertical: 8 },
});
