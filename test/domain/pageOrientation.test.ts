import { findUprightRotation } from '../../src/domain/pageOrientation';

const MRZ_TEXT = 'P<GBRRIVERA<<MIA<<<<<<<<';

function createVerticalLine(text: string, left: number) {
    return { text, frame: { left, top: 0, width: 40, height: 600 } };
}

it.each([
    { name: 'the MRZ on the right', mrzLeft: 800, expected: 90 },
    { name: 'the MRZ on the left', mrzLeft: 0, expected: 270 },
    { name: 'text on both sides of the MRZ', mrzLeft: 400, expected: null },
])('returns $expected for a sideways page with $name', ({ mrzLeft, expected }) => {
    const lines = [createVerticalLine('Surname', 200), createVerticalLine('Observations', 600)];

    expect(findUprightRotation([...lines, createVerticalLine(MRZ_TEXT, mrzLeft)])).toBe(expected);
});

it('returns null for a horizontal MRZ beside vertical text', () => {
    const mrzLine = { text: MRZ_TEXT, frame: { left: 60, top: 700, width: 1100, height: 40 } };

    expect(findUprightRotation([createVerticalLine('533401372', 0), mrzLine])).toBeNull();
});
