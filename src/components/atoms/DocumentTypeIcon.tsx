import { IdCardIcon, PassportIcon } from '../../assets/brandIcons';
import { AirplaneIcon, CarIcon, JournalPageIcon, PageIcon } from '../../assets/icons';
import type { DocumentType } from '../../domain/template';
import type { IconSource } from './Icon';
import { IconBadge } from './IconBadge';

export const DOCUMENT_TYPE_ICONS: Record<DocumentType, IconSource> = {
    passport: PassportIcon,
    id_card: IdCardIcon,
    travel_permit: AirplaneIcon,
    driving_licence: CarIcon,
    visa: JournalPageIcon,
    other: PageIcon,
};

export function DocumentTypeIcon({ docType, size }: { docType: DocumentType; size?: number }) {
    return <IconBadge icon={DOCUMENT_TYPE_ICONS[docType]} shape="tile" size={size} />;
}
