import { Avatar } from '../../components/atoms/Avatar';
import { DocumentTypeIcon } from '../../components/atoms/DocumentTypeIcon';
import { SelectionMark } from '../../components/atoms/SelectionMark';
import { ListRow } from '../../components/molecules/ListRow';
import { formatDate } from '../../domain/dateFormat';
import { formatCount, RELATION_LABELS } from '../../domain/labels';
import type { Person } from '../../domain/records';
import type { DeletedItem } from '../../sync/backup/restorePlan';
import { getTemplate } from '../../templates/lookup';

interface DeletedItemRowProps {
    item: DeletedItem;
    /** The people in the backup. */
    people: Person[];
    isSelected: boolean;
    onToggle(): void;
}

function describeItem(item: DeletedItem, people: Person[]) {
    if (item.type === 'person') {
        const { person } = item;

        return { leading: <Avatar person={person} />, title: person.name, subtitle: RELATION_LABELS[person.relation] };
    }

    const { title, templateId, personId, expiryDate } = item.document;
    const ownerName = people.find(({ id }) => id === personId)?.name;
    const detail = item.type === 'pages' ? title : expiryDate && `Expiry ${formatDate(expiryDate)}`;

    return {
        leading: <DocumentTypeIcon docType={getTemplate(templateId).docType} />,
        title: item.type === 'pages' ? formatCount(item.pageCount, 'removed page') : title,
        subtitle: [ownerName, detail].filter(Boolean).join(' · '),
    };
}

export function DeletedItemRow({ item, people, isSelected, onToggle }: DeletedItemRowProps) {
    return (
        <ListRow
            {...describeItem(item, people)}
            role="checkbox"
            aria-checked={isSelected}
            trailing={<SelectionMark role="checkbox" isSelected={isSelected} />}
            onPress={onToggle}
        />
    );
}
