import { Pressable, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { ScanIcon } from '../../assets/brandIcons';
import { RADII } from '../../theme/metrics';
import { createThemedStyles, useColors } from '../../theme/theme';
import { AppText } from '../atoms/AppText';
import { Icon, type IconSource } from '../atoms/Icon';
import { Tappable } from '../atoms/Tappable';

const SCAN_BUTTON_SIZE = 60;

interface Tab {
    label: string;
    icon: IconSource;
    activeIcon: IconSource;
    isActive: boolean;
    onPress(): void;
}

function TabButton({ label, icon, activeIcon, isActive, onPress }: Tab) {
    const styles = useStyles();
    const colors = useColors();
    const color = isActive ? colors.primary : colors.textSecondary;

    return (
        <Tappable role="tab" aria-label={label} aria-selected={isActive} onPress={onPress} style={styles.tab}>
            <Icon source={isActive ? activeIcon : icon} size={26} color={color} />
            <AppText variant="caption" color={color} numberOfLines={1} allowFontScaling={false}>
                {label}
            </AppText>
        </Tappable>
    );
}

/** Four tabs around a raised scan button. */
export function TabBar({ tabs, onScan }: { tabs: Tab[]; onScan(): void }) {
    const styles = useStyles();
    const colors = useColors();
    const insets = useSafeAreaInsets();
    const tabButtons = tabs.map((tab) => <TabButton key={tab.label} {...tab} />);

    return (
        <View style={[styles.bar, { paddingBottom: Math.max(insets.bottom, 4) }]}>
            <View role="tablist" style={styles.tabs}>
                {tabButtons.slice(0, 2)}
                <View style={styles.scanButtonGap} />
                {tabButtons.slice(2)}
            </View>
            <Pressable
                role="button"
                aria-label="Scan a document"
                onPress={onScan}
                style={({ pressed }) => [styles.scanButton, pressed && styles.pressed]}
            >
                <Icon source={ScanIcon} size={30} color={colors.onPrimary} />
            </Pressable>
        </View>
    );
}

const useStyles = createThemedStyles((colors) => ({
    bar: { borderTopWidth: 1, borderTopColor: colors.divider, backgroundColor: colors.background },
    tabs: { flexDirection: 'row' },
    tab: { flex: 1, height: 56, alignItems: 'center', justifyContent: 'center', gap: 2, borderRadius: RADII.control },
    scanButtonGap: { width: SCAN_BUTTON_SIZE + 4 },
    scanButton: {
        position: 'absolute',
        top: -16,
        alignSelf: 'center',
        width: SCAN_BUTTON_SIZE,
        height: SCAN_BUTTON_SIZE,
        alignItems: 'center',
        justifyContent: 'center',
        borderRadius: RADII.round,
        backgroundColor: colors.primary,
        boxShadow: '0 4px 12px rgba(88, 51, 188, 0.3)',
    },
    pressed: { transform: [{ scale: 0.94 }] },
}));
