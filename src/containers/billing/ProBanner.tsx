import { StyleSheet, View } from 'react-native';

import { NavArrowRightIcon, OpenNewWindowIcon } from '../../assets/icons';
import { AppText } from '../../components/atoms/AppText';
import { BrandGradient } from '../../components/atoms/BrandGradient';
import { Icon } from '../../components/atoms/Icon';
import { Tappable } from '../../components/atoms/Tappable';
import { useEntitlement, useOpenSubscriptionSettings, usePlan } from '../../store/entitlement';
import { RADII } from '../../theme/metrics';
import { useColors } from '../../theme/theme';

/** The price is not shown: an existing subscriber may pay another one than the store now offers. */
const PLAN_NAMES = { week: 'Weekly plan', month: 'Monthly plan', year: 'Yearly plan' };

export function ProBanner({ onUpgrade }: { onUpgrade(): void }) {
    const { onBrand } = useColors();
    const { isPro } = useEntitlement();
    const plan = usePlan({ isEnabled: isPro }).data;
    const openSubscriptionSettings = useOpenSubscriptionSettings();
    const planText = plan ? `${PLAN_NAMES[plan.period]} · Manage subscription` : 'Manage subscription';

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
