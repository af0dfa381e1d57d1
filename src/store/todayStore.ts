import { type CalendarDate, getLocalDate } from '../domain/calendarDate';
import { createSessionStore } from './sessionStore';

const useTodayStore = createSessionStore<{ today: CalendarDate }>(() => ({ today: '' }));

/** The device's local date. It is set before the first screen renders, and changes at midnight and on foreground. */
export function useToday(): CalendarDate {
    return useTodayStore((state) => state.today);
}

export function updateToday(now: Date): void {
    useTodayStore.setState({ today: getLocalDate(now) });
}
