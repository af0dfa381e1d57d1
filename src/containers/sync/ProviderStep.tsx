import { useState } from 'react';
import { View } from 'react-native';

import { ShieldCheckIcon } from '../../assets/icons';
import { SyncIllustration } from '../../assets/illustrations/SyncIllustration';
import { ActionButton } from '../../components/atoms/ActionButton';
import { DividedCard } from '../../components/atoms/Card';
import { IconBadge } from '../../components/atoms/IconBadge';
import { SelectionMark } from '../../components/atoms/SelectionMark';
import { ListRow } from '../../components/molecules/ListRow';
import { Notice } from '../../components/molecules/Notice';
import { ScreenLayout } from '../../components/molecules/ScreenLayout';
import { StepIntro } from '../../components/molecules/StepIntro';
import type { SyncAccount } from '../../services/syncStore';
import { useServices } from '../../services/useServices';
import { PROVIDER_LABELS } from './syncLabels';

interface ProviderStepProps {
    initialProvider?: SyncAccount['provider'];
    isBusy: boolean;
    onBack(): void;
    onContinue(provider: SyncAccount['provider']): void;
}

export function ProviderStep({ initialProvider, isBusy, onBack, onContinue }: ProviderStepProps) {
    const { availableProviders } = useServices().syncProviders;
    const [selectedProvider, setSelectedProvider] = useState(initialProvider ?? availableProviders[0] ?? 'webdav');

    return (
        <ScreenLayout
            header={{ title: 'Set up sync', onBack }}
            footer={<ActionButton label="Continue" isBusy={isBusy} onPress={() => onContinue(selectedProvider)} />}
        >
            <StepIntro
                illustration={<SyncIllustration />}
                title="Choose your cloud"
                message="Pick the same one on each of your devices."
            />
            <View role="radiogroup" aria-label="Cloud">
                <DividedCard>
                    {availableProviders.map((provider) => (
                        <ListRow
                            key={provider}
                            role="radio"
                            aria-checked={provider === selectedProvider}
                            title={PROVIDER_LABELS[provider].name}
                            subtitle={PROVIDER_LABELS[provider].hint}
                            leading={<IconBadge icon={PROVIDER_LABELS[provider].icon} shape="tile" />}
                            trailing={<SelectionMark role="radio" isSelected={provider === selectedProvider} />}
                            isDisabled={isBusy}
                            onPress={() => setSelectedProvider(provider)}
                        />
                    ))}
                </DividedCard>
            </View>
            <Notice
                icon={ShieldCheckIcon}
                message="Everything is encrypted on this phone first. Your cloud can’t read it, and neither can we."
            />
        </ScreenLayout>
    );
}
