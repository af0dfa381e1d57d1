/** A text colour and the fill that it is legible on. */
export interface ToneColors {
    text: string;
    fill: string;
}

const BRAND_COLORS = {
    brandGradient: ['#4A27AB', '#6A50DC'] as const,
    onBrand: '#FFFFFF',
    /** The camera and the page viewer are dark in both themes. */
    viewerBackground: '#14151B',
    onViewer: '#FFFFFF',
    scrim: 'rgba(11, 13, 23, 0.55)',
};

export const LIGHT_COLORS = {
    ...BRAND_COLORS,
    primary: '#5833BC',
    onPrimary: '#FFFFFF',
    danger: '#B3261E',
    onDanger: '#FFFFFF',
    background: '#FDFEFF',
    /** Dialogs and sheets. */
    raisedSurface: '#FFFFFF',
    surfaceVariant: '#EDF2F9',
    infoBackground: '#F6F9FB',
    outline: '#D2DDEC',
    divider: '#E6ECF4',
    pressedOverlay: 'rgba(88, 51, 188, 0.1)',
    text: '#0B0D17',
    textSecondary: '#566B8A',
    tones: {
        danger: { text: '#B3261E', fill: '#FDE7E5' },
        urgent: { text: '#A84300', fill: '#FFEBD9' },
        warning: { text: '#7A5C00', fill: '#FFF6D6' },
        accent: { text: '#5833BC', fill: '#F0EDFD' },
        success: { text: '#1B6B32', fill: '#E1F4E5' },
        neutral: { text: '#566B8A', fill: '#EDF2F9' },
    } satisfies Record<string, ToneColors>,
};

export type Colors = typeof LIGHT_COLORS;
export type Tone = keyof Colors['tones'];

export const DARK_COLORS: Colors = {
    ...BRAND_COLORS,
    primary: '#B3A4FF',
    onPrimary: '#1B0F4A',
    danger: '#FF9E96',
    onDanger: '#43100C',
    background: '#11131C',
    raisedSurface: '#1B1F2D',
    surfaceVariant: '#222738',
    infoBackground: '#191D2A',
    outline: '#343B52',
    divider: '#262C3E',
    pressedOverlay: 'rgba(179, 164, 255, 0.14)',
    text: '#F2F4FA',
    textSecondary: '#9FB0CC',
    tones: {
        danger: { text: '#FF9E96', fill: '#43201F' },
        urgent: { text: '#FFB27A', fill: '#3C2817' },
        warning: { text: '#EBD06B', fill: '#2E2A17' },
        accent: { text: '#B3A4FF', fill: '#221E3F' },
        success: { text: '#8FDCA4', fill: '#16301E' },
        neutral: { text: '#9FB0CC', fill: '#222738' },
    },
};
