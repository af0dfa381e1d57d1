import { Inter_500Medium } from '@expo-google-fonts/inter/500Medium';
import { Inter_600SemiBold } from '@expo-google-fonts/inter/600SemiBold';
import { Inter_700Bold } from '@expo-google-fonts/inter/700Bold';
import { Roboto_400Regular } from '@expo-google-fonts/roboto/400Regular';
import type { TextStyle } from 'react-native';

export const FONT_ASSETS = { Inter_500Medium, Inter_600SemiBold, Inter_700Bold, Roboto_400Regular };

export const TEXT_STYLES = {
    figure: { fontFamily: 'Inter_700Bold', fontSize: 32, lineHeight: 38, fontVariant: ['tabular-nums'] },
    title: { fontFamily: 'Inter_700Bold', fontSize: 24, lineHeight: 30 },
    heading: { fontFamily: 'Inter_600SemiBold', fontSize: 18, lineHeight: 24 },
    label: { fontFamily: 'Inter_500Medium', fontSize: 16, lineHeight: 22 },
    smallLabel: { fontFamily: 'Inter_500Medium', fontSize: 14, lineHeight: 18 },
    badge: { fontFamily: 'Inter_600SemiBold', fontSize: 13, lineHeight: 18, fontVariant: ['tabular-nums'] },
    caption: { fontFamily: 'Inter_500Medium', fontSize: 11, lineHeight: 14 },
    body: { fontFamily: 'Roboto_400Regular', fontSize: 16, lineHeight: 23 },
    hint: { fontFamily: 'Roboto_400Regular', fontSize: 14, lineHeight: 19 },
} satisfies Record<string, TextStyle>;

export type TextVariant = keyof typeof TEXT_STYLES;
