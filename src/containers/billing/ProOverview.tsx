import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { CloudSyncIcon, GroupIcon, ShieldCheckIcon } from '../../assets/icons';
import { FamilyIllustration } from '../../assets/illustrations/FamilyIllustration';
import { IconBadge } from '../../components/atoms/IconBadge';
import { ListRow } from '../../components/molecules/ListRow';
import { StepIntro } from '../../components/molecules/StepIntro';

const ILLUSTRATION_WINDOW_FRACTION = 0.21;

const BENEFITS = [
    { icon: GroupIcon, title: 'Unlimited people', subtitle: 'Partner, children, parents: everyone' },
    { icon: CloudSyncIcon, title: 'Sync between your devices', subtitle: 'Encrypted, through your own cloud' },
    { icon: ShieldCheckIcon, title: 'Just as private', subtitle: 'No account, no ads, no tracking' },
];

export function ProOverview({ title, message }: { title: string; message: string }) {
    const windowHeight = useWindowDimensions().height;

    return (
        <View style={styles.container}>
            <StepIntro
                illustration={<FamilyIllustration height={windowHeight * ILLUSTRATION_WINDOW_FRACTION} />}
                title={title}
                message={message}
            />
            <View style={styles.benefits}>
                {BENEFITS.map(({ icon, ...text }) => (
                    <ListRow
                        key={text.title}
                        leading={<IconBadge icon={icon} shape="disc" />}
                        style={styles.benefit}
                        {...text}
                    />
                ))}
            </View>
        </View>
    );
}

const styles = StyleSheet.create({
    container: { flexGrow: 1, justifyContent: 'center', gap: 4 },
    benefits: { alignSelf: 'center', width: '100%', maxWidth: 320, marginTop: 8 },
    benefit: { paddingHorizontal: 0, paddingVertical: 6 },
});
