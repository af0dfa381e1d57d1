import { useWindowDimensions } from 'react-native';

const MAX_INLINE_FONT_SCALE = 1.2;

/** True if the font scale requires stacking what is otherwise side by side, so that no text breaks inside a word. */
export function useHasLargeText(): boolean {
    return useWindowDimensions().fontScale > MAX_INLINE_FONT_SCALE;
}
