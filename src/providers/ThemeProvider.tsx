import { useFonts } from 'expo-font';
import { StatusBar } from 'expo-status-bar';
import type { PropsWithChildren } from 'react';
import { useColorScheme } from 'react-native';
import { PaperProvider } from 'react-native-paper';

import { NavArrowDownIcon, NavArrowLeftIcon, NavArrowRightIcon, NavArrowUpIcon } from '../assets/icons';
import { Icon, type IconSource } from '../components/atoms/Icon';
import { DARK_THEME, LIGHT_THEME } from '../theme/theme';
import { FONT_ASSETS } from '../theme/typography';

/** The Material icon names that the calendar requests. */
const PAPER_ICONS: Record<string, IconSource> = {
    'chevron-left': NavArrowLeftIcon,
    'chevron-right': NavArrowRightIcon,
    'menu-down': NavArrowDownIcon,
    'menu-up': NavArrowUpIcon,
};

function renderPaperIcon({ name, color, size }: { name: string; color?: string; size: number }) {
    const source = PAPER_ICONS[name];

    return source && <Icon source={source} color={color} size={size} />;
}

const PAPER_SETTINGS = { icon: renderPaperIcon };

export function ThemeProvider({ children }: PropsWithChildren) {
    const theme = useColorScheme() === 'dark' ? DARK_THEME : LIGHT_THEME;
    const [areFontsLoaded, fontError] = useFonts(FONT_ASSETS);

    if (!areFontsLoaded && !fontError) return null;

    return (
        <PaperProvider theme={theme} settings={PAPER_SETTINGS}>
            <StatusBar style="auto" />
            {children}
        </PaperProvider>
    );
}
