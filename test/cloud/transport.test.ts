import { runWithTimeout } from '../../src/adapters/cloud/transport';

beforeEach(() => void jest.useFakeTimers());
afterEach(() => void jest.useRealTimers());

describe('runWithTimeout', () => {
    it('aborts and reports offline when the operation never settles', async () => {
        const operation = jest.fn((_signal: AbortSignal) => new Promise(() => {}));
        const result = runWithTimeout(30_000, operation);

        jest.advanceTimersByTime(30_000);

        await expect(result).rejects.toMatchObject({ code: 'offline' });
        expect(operation.mock.calls[0][0].aborted).toBe(true);
    });

    it('leaves no timer after the operation settles', async () => {
        await runWithTimeout(30_000, async () => {});
        await jest.advanceTimersByTimeAsync(0);

        expect(jest.getTimerCount()).toBe(0);
    });
});
