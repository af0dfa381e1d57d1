import fc from 'fast-check';

import { containsFrame } from '../../../src/domain/export/geometry';
import { planTiles } from '../../../src/domain/export/pageTiles';
import { isOverlapping } from '../../../src/recognition/frames';

const SIZE = { width: 203, height: 141 };
const BOXES = fc.array(
    fc.record({
        left: fc.double({ min: -20, max: 420, noNaN: true }),
        top: fc.double({ min: -20, max: 300, noNaN: true }),
        width: fc.double({ min: 1, max: 300, noNaN: true }),
        height: fc.double({ min: 1, max: 100, noNaN: true }),
    }),
    { maxLength: 8 }
);

describe('planTiles', () => {
    it('returns the whole image without boxes', () => {
        expect(planTiles(SIZE, [], 1).tiles).toEqual([{ left: 0, top: 0, width: 203, height: 141 }]);
    });

    it('returns no tile for a covered image', () => {
        expect(planTiles(SIZE, [{ left: 0, top: 0, ...SIZE }], 1).tiles).toEqual([]);
    });

    it('surrounds a box with four overlapping tiles', () => {
        expect(planTiles(SIZE, [{ left: 80, top: 60, width: 40, height: 20 }], 1).tiles).toEqual([
            { left: 0, top: 0, width: 203, height: 60 },
            { left: 0, top: 52, width: 80, height: 36 },
            { left: 120, top: 52, width: 83, height: 36 },
            { left: 0, top: 80, width: 203, height: 61 },
        ]);
    });

    it('puts no covered pixel in a tile', () => {
        fc.assert(
            fc.property(BOXES, (boxes) => {
                const { tiles } = planTiles(SIZE, boxes, 0.5);
                const scaledBoxes = boxes.map(({ left, top, width, height }) => ({
                    left: left / 2,
                    top: top / 2,
                    width: width / 2,
                    height: height / 2,
                }));

                expect(tiles.filter((tile) => scaledBoxes.some((box) => isOverlapping(tile, box)))).toEqual([]);
            }),
            { seed: 1, numRuns: 300 }
        );
    });

    it('leaves no pixel outside both the tiles and the boxes', () => {
        fc.assert(
            fc.property(BOXES, fc.nat(SIZE.width - 1), fc.nat(SIZE.height - 1), (pageBoxes, left, top) => {
                const { tiles, boxes } = planTiles(SIZE, pageBoxes, 0.5);

                return [...tiles, ...boxes].some((frame) => containsFrame(frame, { left, top, width: 1, height: 1 }));
            }),
            { seed: 1, numRuns: 500 }
        );
    });

    it('crops whole pixels inside the image', () => {
        fc.assert(
            fc.property(BOXES, (boxes) =>
                planTiles(SIZE, boxes, 0.5).tiles.every(
                    (tile) =>
                        containsFrame({ left: 0, top: 0, ...SIZE }, tile) && Object.values(tile).every(Number.isInteger)
                )
            ),
            { seed: 1 }
        );
    });
});
