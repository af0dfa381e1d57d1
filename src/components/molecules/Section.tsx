import type { PropsWithChildren } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../atoms/AppText';

export function Section({ title, children }: PropsWithChildren<{ title: string }>) {
    return (
        <View>
            <AppText variant="hint" role="heading" style={styles.title}>
                {title}
            </AppText>
            {children}
        </View>
    );
}

const styles = StyleSheet.create({
    title: { marginBottom: 6 },
});
