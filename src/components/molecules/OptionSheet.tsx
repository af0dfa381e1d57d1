import { type ReactNode, useState } from 'react';
import { StyleSheet } from 'react-native';

import { SCREEN_MARGIN } from '../../theme/metrics';
import { useColors } from '../../theme/theme';
import type { IconSource } from '../atoms/Icon';
import { IconBadge } from '../atoms/IconBadge';
import { SelectionMark } from '../atoms/SelectionMark';
import { BottomSheet } from './BottomSheet';
import { ListRow } from './ListRow';

/** iOS cannot present a picker or a share sheet until the sheet's native modal is gone. */
const MODAL_DISMISSAL_DELAY_MS = 100;

export interface SheetOption {
    label: string;
    hint?: string;
    icon?: IconSource;
    leading?: ReactNode;
    /** Set on every option to make the sheet a single choice. */
    isSelected?: boolean;
    isDestructive?: boolean;
    onPress(): void;
}

interface OptionSheetProps {
    title: string;
    options: SheetOption[];
    onClose(): void;
}

/** A menu or a single choice. The pressed option's `onPress` runs after the sheet has closed. */
export function OptionSheet({ title, options, onClose }: OptionSheetProps) {
    const colors = useColors();
    const [pressedOption, setPressedOption] = useState<SheetOption | null>(null);

    function handleClose() {
        onClose();
        if (pressedOption) setTimeout(pressedOption.onPress, MODAL_DISMISSAL_DELAY_MS);
    }

    return (
        <BottomSheet title={title} isClosing={pressedOption !== null} onClose={handleClose}>
            {options.map((option, index) => {
                const { label, hint, icon, leading, isSelected, isDestructive } = option;

                return (
                    <ListRow
                        key={index}
                        title={label}
                        subtitle={hint}
                        titleColor={isDestructive ? colors.danger : undefined}
                        leading={
                            icon ? (
                                <IconBadge icon={icon} shape="ring" tone={isDestructive ? 'danger' : 'accent'} />
                            ) : (
                                leading
                            )
                        }
                        trailing={
                            isSelected === undefined ? null : <SelectionMark role="radio" isSelected={isSelected} />
                        }
                        role={isSelected === undefined ? 'button' : 'radio'}
                        aria-checked={isSelected}
                        style={styles.row}
                        onPress={() => setPressedOption(option)}
                    />
                );
            })}
        </BottomSheet>
    );
}

const styles = StyleSheet.create({
    row: { minHeight: 52, marginHorizontal: -SCREEN_MARGIN, paddingHorizontal: SCREEN_MARGIN, paddingVertical: 8 },
});
