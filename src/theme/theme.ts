import { StyleSheet } from 'react-native';
import { configureFonts, MD3DarkTheme, MD3LightTheme, type MD3Theme, useTheme } from 'react-native-paper';

import { type Colors, DARK_COLORS, LIGHT_COLORS } from './colors';
import { TEXT_STYLES } from './typography';

function extendPaperTheme(baseTheme: MD3Theme, colors: Colors) {
    return {
        ...baseTheme,
        roundness: 2,
        fonts: configureFonts({
            config: { fontFamily: TEXT_STYLES.label.fontFamily, fontWeight: 'normal', letterSpacing: 0 },
        }),
        colors: {
            ...baseTheme.colors,
            ...colors,
            surface: colors.raisedSurface,
            onSurface: colors.text,
            onSurfaceVariant: colors.textSecondary,
            error: colors.danger,
            backdrop: colors.scrim,
            elevation: { ...baseTheme.colors.elevation, level3: colors.raisedSurface },
            inverseSurface: colors.text,
            inverseOnSurface: colors.background,
        },
    };
}

export const LIGHT_THEME = extendPaperTheme(MD3LightTheme, LIGHT_COLORS);
export const DARK_THEME = extendPaperTheme(MD3DarkTheme, DARK_COLORS);

export function useColors(): Colors {
    return useTheme<typeof LIGHT_THEME>().colors;
}

/** Returns a hook that gives the style sheet for the current colour scheme. */
export function createThemedStyles<Styles extends StyleSheet.NamedStyles<Styles>>(
    getStyles: (colors: Colors) => Styles
) {
    const lightStyles = StyleSheet.create(getStyles(LIGHT_COLORS));
    const darkStyles = StyleSheet.create(getStyles(DARK_COLORS));

    return function useStyles(): Styles {
        return useTheme().dark ? darkStyles : lightStyles;
    };
}
