import { applyDrag } from '../../../src/domain/export/boxEditing';

const BOX = { left: 100, top: 100, width: 200, height: 50 };
const METRICS = { pageSize: { width: 1000, height: 700 }, touchRadius: 60 };

function dragBox([x, y]: number[], [offsetX, offsetY]: number[], selectedIndex: number | null = 0) {
    return applyDrag({ boxes: [BOX], selectedIndex }, { x, y }, { x: offsetX, y: offsetY }, METRICS).boxes;
}

describe('applyDrag', () => {
    it('moves the box under the touch', () => {
        expect(dragBox([200, 120], [30, 40], null)).toEqual([{ left: 130, top: 140, width: 200, height: 50 }]);
    });

    it('stops a moved box at the edge of the page', () => {
        expect(dragBox([200, 120], [5000, -5000])).toEqual([{ left: 800, top: 0, width: 200, height: 50 }]);
    });

    it('resizes the selected box from its bottom right handle', () => {
        expect(dragBox([310, 160], [100, 50])).toEqual([{ left: 100, top: 100, width: 300, height: 100 }]);
    });

    it('resizes the selected box from its top left handle', () => {
        expect(dragBox([100, 100], [-50, -20])).toEqual([{ left: 50, top: 80, width: 250, height: 70 }]);
    });

    it('draws a new box in any direction', () => {
        expect(dragBox([800, 600], [-300, -100])).toEqual([BOX, { left: 500, top: 500, width: 300, height: 100 }]);
    });

    it('gives a horizontal stroke the minimum height', () => {
        expect(dragBox([500, 400], [300, 0]).at(-1)).toEqual({ left: 500, top: 400, width: 300, height: 20 });
    });
});
