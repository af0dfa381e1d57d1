import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { MultiplePagesIcon } from '../../assets/icons';
import { ActionButton } from '../../components/atoms/ActionButton';
import { AppText } from '../../components/atoms/AppText';
import { Card, Divider } from '../../components/atoms/Card';
import { DocumentTypeIcon } from '../../components/atoms/DocumentTypeIcon';
import { BottomSheet } from '../../components/molecules/BottomSheet';
import { ListRow } from '../../components/molecules/ListRow';
import { Notice } from '../../components/molecules/Notice';
import { formatDate } from '../../domain/dateFormat';
import { formatOwnedTitle } from '../../domain/labels';
import { INITIAL_SELF } from '../../domain/people';
import type { IdentityDocument } from '../../domain/records';
import { resolveRenewalConflict } from '../../operations/resolveRenewalConflict';
import { usePerson } from '../../store/people';
import { showSuccess } from '../../store/snackbarStore';
import { useToday } from '../../store/todayStore';
import { useOperation } from '../../store/useOperation';
import { getTemplate } from '../../templates/lookup';
import { formatSyncTime } from './syncLabels';

interface RenewalConflictNoticeProps {
    /** Documents that replace the same document. */
    successors: IdentityDocument[];
    onOpenDocument(documentId: string): void;
}

export function RenewalConflictNotice({ successors, onOpenDocument }: RenewalConflictNoticeProps) {
    const [isChoosing, setIsChoosing] = useState(false);
    const today = useToday();
    const person = usePerson(successors[0]?.personId) ?? INITIAL_SELF;
    const resolveConflict = useOperation(async (context, documentId: string) => {
        await resolveRenewalConflict(context, documentId);
        showSuccess('Kept. The other copy is in the archive.');
    }, 'Couldn’t update this document');

    function openDocument(documentId: string) {
        setIsChoosing(false);
        onOpenDocument(documentId);
    }

    return (
        <>
            <Notice
                icon={MultiplePagesIcon}
                tone="warning"
                title="Renewed on two devices"
                message={`${formatOwnedTitle(person, successors[0]?.title ?? '')} now has ${successors.length} new copies.`}
                actions={[{ label: 'Choose which stays', onPress: () => setIsChoosing(true) }]}
            />
            {isChoosing && (
                <BottomSheet title="Which one stays?" onClose={() => setIsChoosing(false)}>
                    <View style={styles.options}>
                        <AppText variant="hint">The other moves to the archive, so nothing is lost.</AppText>
                        {successors.map(({ id, templateId, title, docNumber, expiryDate, createdAt }) => (
                            <Card key={id}>
                                <ListRow
                                    leading={<DocumentTypeIcon docType={getTemplate(templateId).docType} />}
                                    title={docNumber || title}
                                    subtitle={`${expiryDate ? `Expires ${formatDate(expiryDate)}` : 'Does not expire'}\nAdded ${formatSyncTime(createdAt, today)}`}
                                    onPress={() => openDocument(id)}
                                />
                                <Divider />
                                <ActionButton
                                    label="Keep this one"
                                    variant="text"
                                    isDisabled={resolveConflict.isPending}
                                    onPress={() => resolveConflict.mutate(id)}
                                />
                            </Card>
                        ))}
                    </View>
                </BottomSheet>
            )}
        </>
    );
}

const styles = StyleSheet.create({
    options: { gap: 12 },
});
