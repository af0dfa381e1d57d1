import { FlatList, useWindowDimensions } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { AppText } from '../../components/atoms/AppText';
import { ScreenLayout } from '../../components/molecules/ScreenLayout';
import { useColors } from '../../theme/theme';
import { useBackInterceptor } from '../common/useBackInterceptor';
import { layoutDraftSheets, SheetPreview } from './SheetPreview';
import type { ExportDraft } from './useExportDraft';

const SHEET_GAP = 12;

/** A narrow render window limits how many decrypted pages are in memory. */
export function FullPreview({ draft, onBack }: { draft: ExportDraft; onBack(): void }) {
    const colors = useColors();
    const insets = useSafeAreaInsets();
    const sheetWidth = useWindowDimensions().width - 2 * SHEET_GAP;

    useBackInterceptor(onBack);

    return (
        <ScreenLayout header={{ title: 'Preview', onBack }} isScrollable={false}>
            <FlatList
                data={layoutDraftSheets(draft)}
                initialNumToRender={2}
                windowSize={3}
                tabIndex={0}
                style={{ backgroundColor: colors.surfaceVariant }}
                contentContainerStyle={{ gap: SHEET_GAP, padding: SHEET_GAP, paddingBottom: insets.bottom + SHEET_GAP }}
                ListHeaderComponent={
                    <AppText variant="hint" isCentered>
                        {draft.content.fileName}.pdf
                    </AppText>
                }
                renderItem={({ index }) => <SheetPreview draft={draft} sheetIndex={index} width={sheetWidth} />}
            />
        </ScreenLayout>
    );
}
