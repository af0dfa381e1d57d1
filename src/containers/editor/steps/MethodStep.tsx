import { CameraIcon, EditPencilIcon, MediaImageIcon, ShieldCheckIcon } from '../../../assets/icons';
import { Card } from '../../../components/atoms/Card';
import { IconBadge } from '../../../components/atoms/IconBadge';
import { ListRow } from '../../../components/molecules/ListRow';
import { Notice } from '../../../components/molecules/Notice';
import { usePickPhotos } from '../../../store/draft/draftPages';
import { StepLayout, type StepProps } from './StepLayout';
import { TemplateRow } from './TemplateRow';

export function MethodStep({ onSelect, ...stepProps }: StepProps & { onSelect(step: 'camera' | 'review'): void }) {
    const pickPhotos = usePickPhotos();
    const { templateId, country } = stepProps.draft;
    const methods = [
        {
            icon: CameraIcon,
            title: 'Camera',
            subtitle: 'Scan to fill in the details',
            onPress: () => onSelect('camera'),
        },
        {
            icon: MediaImageIcon,
            title: 'Photo library',
            subtitle: 'Use photos you have',
            onPress: pickPhotos.mutate,
        },
        {
            icon: EditPencilIcon,
            title: 'Manual',
            subtitle: 'Type the details yourself',
            onPress: () => onSelect('review'),
        },
    ];

    return (
        <StepLayout {...stepProps} stepNumber={3} question="How will you add it?">
            {templateId && <TemplateRow choice={{ templateId, country }} hasCountry />}
            {methods.map(({ icon, ...rowProps }) => (
                <Card key={rowProps.title}>
                    <ListRow
                        {...rowProps}
                        leading={<IconBadge icon={icon} shape="disc" size={52} />}
                        isDisabled={pickPhotos.isPending}
                        style={{ paddingVertical: 14 }}
                    />
                </Card>
            ))}
            <Notice icon={ShieldCheckIcon} message="Pages are read on this phone and stored encrypted." />
        </StepLayout>
    );
}
