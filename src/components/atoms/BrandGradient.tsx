import { LinearGradient } from 'expo-linear-gradient';
import type { ViewProps } from 'react-native';

import { useColors } from '../../theme/theme';

/** Text on it uses the `onBrand` colour. */
export function BrandGradient(props: ViewProps) {
    return <LinearGradient colors={useColors().brandGradient} start={{ x: 0, y: 0 }} end={{ x: 1, y: 1 }} {...props} />;
}
