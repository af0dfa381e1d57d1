import { type AccessibilityActionEvent, View } from 'react-native';

import { moveBox, resizeBox } from '../../domain/export/boxEditing';
import { getEdges, type ImageSize } from '../../domain/export/geometry';
import { PDF_COLORS } from '../../domain/export/pdfLayout';
import type { Frame } from '../../domain/image';
import { RADII } from '../../theme/metrics';
import { createThemedStyles } from '../../theme/theme';

const HANDLE_SIZE = 16;
/** One accessibility action changes a box by this fraction of the page. */
const ACTION_STEP = 0.05;

const BOX_ACTIONS = [
    { name: 'moveLeft', label: 'Move left', editBox: moveBox, x: -1, y: 0 },
    { name: 'moveRight', label: 'Move right', editBox: moveBox, x: 1, y: 0 },
    { name: 'moveUp', label: 'Move up', editBox: moveBox, x: 0, y: -1 },
    { name: 'moveDown', label: 'Move down', editBox: moveBox, x: 0, y: 1 },
    { name: 'widen', label: 'Make wider', editBox: resizeBox, x: 1, y: 0 },
    { name: 'narrow', label: 'Make narrower', editBox: resizeBox, x: -1, y: 0 },
    { name: 'heighten', label: 'Make taller', editBox: resizeBox, x: 0, y: 1 },
    { name: 'shorten', label: 'Make shorter', editBox: resizeBox, x: 0, y: -1 },
    { name: 'remove', label: 'Remove', editBox: () => null, x: 0, y: 0 },
];

const ACCESSIBILITY_ACTIONS = BOX_ACTIONS.map(({ name, label }) => ({ name, label }));

interface EditableBoxProps {
    label: string;
    box: Frame;
    pageSize: ImageSize;
    /** Screen points for each page pixel. */
    scale: number;
    isSelected: boolean;
    /** Null removes the box. */
    onChange(box: Frame | null): void;
}

function formatBoxPosition(box: Frame, { width, height }: ImageSize): string {
    const { left, top, right, bottom } = getEdges(box);
    const formatRange = (start: number, end: number, length: number) =>
        `${Math.round((100 * start) / length)} to ${Math.round((100 * end) / length)}%`;

    return `${formatRange(left, right, width)} across, ${formatRange(top, bottom, height)} down`;
}

/** A selected box is translucent, so that the user sees what it covers. */
export function EditableBox({ label, box, pageSize, scale, isSelected, onChange }: EditableBoxProps) {
    const styles = useStyles();
    const position = {
        left: box.left * scale,
        top: box.top * scale,
        width: box.width * scale,
        height: box.height * scale,
    };

    function handleAction({ nativeEvent }: AccessibilityActionEvent) {
        const action = BOX_ACTIONS.find(({ name }) => name === nativeEvent.actionName);

        if (!action) return;

        const offset = { x: action.x * ACTION_STEP * pageSize.width, y: action.y * ACTION_STEP * pageSize.height };

        onChange(action.editBox(box, offset, pageSize));
    }

    return (
        <View
            accessible
            role="img"
            aria-label={`${label}, ${formatBoxPosition(box, pageSize)}`}
            accessibilityActions={ACCESSIBILITY_ACTIONS}
            onAccessibilityAction={handleAction}
            style={[styles.box, isSelected && styles.selectedBox, position]}
        >
            {isSelected && <View style={[styles.handle, styles.topLeft]} />}
            {isSelected && <View style={[styles.handle, styles.bottomRight]} />}
        </View>
    );
}

const useStyles = createThemedStyles((colors) => ({
    box: { position: 'absolute', backgroundColor: PDF_COLORS.box },
    selectedBox: { zIndex: 1, borderWidth: 2, borderColor: colors.primary, backgroundColor: colors.scrim },
    handle: {
        position: 'absolute',
        width: HANDLE_SIZE,
        height: HANDLE_SIZE,
        borderRadius: RADII.round,
        borderWidth: 3,
        borderColor: colors.primary,
        backgroundColor: colors.onBrand,
    },
    topLeft: { left: -HANDLE_SIZE / 2 - 2, top: -HANDLE_SIZE / 2 - 2 },
    bottomRight: { right: -HANDLE_SIZE / 2 - 2, bottom: -HANDLE_SIZE / 2 - 2 },
}));
