import { ActivityIndicator, View } from 'react-native';

import { createThemedStyles, useColors } from '../../theme/theme';
import { AppText } from './AppText';

/** Fills its parent. */
export function LoadingView({ message }: { message?: string }) {
    const styles = useStyles();
    const colors = useColors();

    return (
        <View style={styles.container}>
            <ActivityIndicator size="large" color={colors.primary} aria-label={message ?? 'Loading'} />
            {message && (
                <AppText variant="hint" isCentered>
                    {message}
                </AppText>
            )}
        </View>
    );
}

const useStyles = createThemedStyles((colors) => ({
    container: {
        flexGrow: 1,
        alignItems: 'center',
        justifyContent: 'center',
        gap: 12,
        padding: 24,
        backgroundColor: colors.background,
    },
}));
