import { StyleSheet, View } from 'react-native';

import { formatPlanPrice } from './billingMessages';
import { NavArrowRightIcon, OpenNewWindowIcon } from '../../assets/icons';
import { AppText } from '../../components/atoms/AppText';
import { BrandGradient } from '../../components/atoms/BrandGradient';
import { Icon } from '../../components/atoms/Icon';
import { Tappable } from '../../components/atoms/Tappable';
import { useEntitlement, useOpenSubscriptionSettings, usePlan } from '../../store/entitlement';
import { RADII } from '../../theme/metrics';
import { useColors } from '../../theme/theme';

export function ProBanner({ onUpgrade }: { onUpgrade(): void }) {
    const { onBrand } = useColors();
    const { isPro } = useEntitlement();
    const plan = usePlan({ isEnabled: isPro }).data;
    const openSubscriptionSettings = useOpenSubscriptionSettings();
    const planText = plan ? `${formatPlanPrice(plan)} · Manage subscription` : 'Manage subscription';

    return (
        <Tappable onPress={isPro ? openSubscriptionSettings : onUpgrade} style={styles.banner}>
            <BrandGradient style={styles.gradient}>
                <View style={styles.text}>
                    <AppText variant="heading" color={onBrand}>
                        {isPro ? 'Validay Pro is active' : 'Validay Pro'}
                    </AppText>
                    <AppText variant="hint" color={onBrand}>
                        {isPro ? planText : 'Everyone in your family, on all your devices'}
                    </AppText>
                </View>
                <Icon source={isPro ? OpenNewWindowIcon : NavArrowRightIcon} size={20} color={onBrand} />
            </BrandGradient>
        </Tappable>
    );
}

const styles = StyleSheet.create({
    banner: { borderRadius: RADII.card },
    gradient: { flexDirection: 'row', alignItems: 'center', gap: 12, paddingHorizontal: 16, paddingVertical: 14 },
    text: { flex: 1 },
});
