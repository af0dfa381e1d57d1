import { layOutDial, MARKER_SIZE } from '../../src/containers/radar/dialLayout';
import { addCalendarDays } from '../../src/domain/calendarDate';
import { INITIAL_SELF } from '../../src/domain/people';
import { computeRadar } from '../../src/domain/radar';

const TODAY = '2027-01-10';

function createDocument(daysLeft: number | null, status = 'active') {
    return {
        personId: INITIAL_SELF.id,
        status,
        expiryDate: daysLeft === null ? null : addCalendarDays(TODAY, daysLeft),
    };
}

const createRadar = (documents) => computeRadar(documents, [INITIAL_SELF], TODAY);
const listDaysByBand = ({ bands }) => bands.map(({ entries }) => entries.map(({ daysLeft }) => daysLeft));

describe('computeRadar', () => {
    it('lists each band soonest first', () => {
        const radar = createRadar([100, 7, -2, 20, 0, 40].map((daysLeft) => createDocument(daysLeft)));

        expect(listDaysByBand(radar)).toEqual([[-2], [0, 7], [20], [40, 100]]);
    });

    it('omits archived documents, documents without an expiry and documents beyond 180 days', () => {
        const radar = createRadar([createDocument(5, 'archived'), createDocument(null), createDocument(181)]);

        expect(listDaysByBand(radar)).toEqual([[], [], [], []]);
    });

    it('skips a renewing document for the attention card', () => {
        expect(createRadar([createDocument(5, 'renewing'), createDocument(60)]).nextAttention.daysLeft).toBe(60);
    });

    it('finds the first expiry beyond the bands', () => {
        expect(
            createRadar([createDocument(900), createDocument(200), createDocument(5)]).nextBeyondBands.daysLeft
        ).toBe(200);
    });
});

describe.each([144, 179])('layOutDial with 40 documents and a radius of %i', (dialRadius) => {
    const daysLeftValues = Array.from(
        { length: 40 },
        (_, index) => [-index, index % 8, 8 + (index % 23), 31 + 3 * index][index % 4]
    );
    const markers = layOutDial(
        createRadar(daysLeftValues.map((daysLeft) => createDocument(daysLeft))).bands,
        dialRadius
    );

    it('represents every document', () => {
        expect(markers.flatMap(({ entries }) => entries)).toHaveLength(40);
    });

    it('overlaps no two markers', () => {
        const distances = markers.flatMap((marker, index) =>
            markers.slice(index + 1).map(({ x, y }) => Math.hypot(marker.x - x, marker.y - y))
        );

        expect(Math.min(...distances)).toBeGreaterThanOrEqual(MARKER_SIZE);
    });
});
