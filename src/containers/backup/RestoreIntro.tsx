import { ArchiveIcon, DatabaseRestoreIcon, KeyIcon, ShieldCheckIcon } from '../../assets/icons';
import { DividedCard } from '../../components/atoms/Card';
import { IconBadge } from '../../components/atoms/IconBadge';
import { ListRow } from '../../components/molecules/ListRow';
import { StepIntro } from '../../components/molecules/StepIntro';

const STEPS = [
    { icon: ArchiveIcon, title: 'Choose the file', subtitle: 'Its name starts with “Validay-backup”' },
    { icon: KeyIcon, title: 'Enter your recovery key', subtitle: 'Unless this phone already has it' },
    { icon: ShieldCheckIcon, title: 'Check, then restore', subtitle: 'You see what’s inside first' },
];

export function RestoreIntro() {
    return (
        <>
            <StepIntro
                icon={DatabaseRestoreIcon}
                title="Restore from a backup"
                message="A backup is added to what’s on this phone. Nothing here is erased."
            />
            <DividedCard>
                {STEPS.map(({ icon, title, subtitle }) => (
                    <ListRow
                        key={title}
                        leading={<IconBadge icon={icon} shape="ring" />}
                        title={title}
                        subtitle={subtitle}
                    />
                ))}
            </DividedCard>
        </>
    );
}
