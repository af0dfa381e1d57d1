import { useState } from 'react';
import { useWindowDimensions, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';

import { applyDrag, type BoxSelection, findBoxIndex, type Point } from '../../domain/export/boxEditing';
import type { Frame } from '../../domain/image';
import { MIN_TOUCH_SIZE, SCREEN_MARGIN } from '../../theme/metrics';
import { createThemedStyles } from '../../theme/theme';
import { EditableBox } from './EditableBox';
import { MaskedPage } from './MaskedPage';
import type { ExportPage } from './useExportDraft';

/** Keeps the handles of a box at the page's edge inside the gesture's area. */
const CANVAS_PADDING = 16;
const MAX_WINDOW_HEIGHT_FRACTION = 0.5;
const MIN_DRAG_DISTANCE = 6;

interface BoxEditorProps {
    page: ExportPage;
    selectedIndex: number | null;
    onSelect(index: number | null): void;
    onChange(selection: BoxSelection): void;
}

/** Tap to select a box; drag to move it, to resize it from a corner or to draw a new one. */
export function BoxEditor({ page, selectedIndex, onSelect, onChange }: BoxEditorProps) {
    const styles = useStyles();
    const window = useWindowDimensions();
    // A pan's own translation starts where it activates, which is past the point that the user touched.
    const [dragStart, setDragStart] = useState<Point | null>(null);
    const [dragResult, setDragResult] = useState<BoxSelection | null>(null);
    const scale = Math.min(
        (window.width - 2 * CANVAS_PADDING) / page.width,
        (window.height * MAX_WINDOW_HEIGHT_FRACTION) / page.height
    );
    const origin = { x: (window.width - page.width * scale) / 2, y: CANVAS_PADDING };
    const metrics = { pageSize: page, touchRadius: MIN_TOUCH_SIZE / 2 / scale };
    const selection = { boxes: page.boxes, selectedIndex };
    const visibleSelection = dragResult ?? selection;
    const isScanning = page.recognitionStatus === 'pending';

    function toPagePoint({ x, y }: Point): Point {
        return { x: (x - origin.x) / scale, y: (y - origin.y) / scale };
    }

    function computeDragResult(point: Point): BoxSelection {
        if (!dragStart) return selection;

        const { x, y } = toPagePoint(point);

        return applyDrag(selection, dragStart, { x: x - dragStart.x, y: y - dragStart.y }, metrics);
    }

    function replaceBox(boxIndex: number, replacement: Frame | null) {
        onChange({
            boxes: page.boxes.flatMap((box, index) => (index === boxIndex ? (replacement ?? []) : box)),
            selectedIndex: replacement && boxIndex,
        });
    }

    const tap = Gesture.Tap()
        .runOnJS(true)
        .enabled(!isScanning)
        .onStart((event) => onSelect(findBoxIndex(page.boxes, toPagePoint(event), metrics)));
    const pan = Gesture.Pan()
        .runOnJS(true)
        .enabled(!isScanning)
        .maxPointers(1)
        .minDistance(MIN_DRAG_DISTANCE)
        .onBegin((event) => setDragStart(toPagePoint(event)))
        .onUpdate((event) => setDragResult(computeDragResult(event)))
        .onEnd((event, isCompleted) => isCompleted && onChange(computeDragResult(event)))
        .onFinalize(() => {
            setDragStart(null);
            setDragResult(null);
        });

    return (
        <GestureDetector gesture={Gesture.Race(pan, tap)}>
            <View collapsable={false} style={styles.canvas}>
                <View>
                    <MaskedPage
                        page={{ ...page, boxes: [] }}
                        width={page.width * scale}
                        watermark={null}
                        isScanning={isScanning}
                    />
                    {visibleSelection.boxes.map((box, index) => (
                        <EditableBox
                            key={index}
                            label={`Box ${index + 1}`}
                            box={box}
                            pageSize={page}
                            scale={scale}
                            isSelected={index === visibleSelection.selectedIndex}
                            onChange={(replacement) => replaceBox(index, replacement)}
                        />
                    ))}
                </View>
            </View>
        </GestureDetector>
    );
}

const useStyles = createThemedStyles((colors) => ({
    canvas: {
        alignItems: 'center',
        marginHorizontal: -SCREEN_MARGIN,
        paddingVertical: CANVAS_PADDING,
        backgroundColor: colors.surfaceVariant,
    },
}));
