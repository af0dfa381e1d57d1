import { useEffect } from 'react';

import { useServices } from '../../services/useServices';
import { updateToday } from '../../store/todayStore';
import { useForegroundListener } from '../../store/useForegroundListener';

/** Polling also catches a change of clock or time zone while the app is open, which a midnight timer would miss. */
const POLL_INTERVAL_MS = 10_000;

export function useTodayLifecycle(): void {
    const { clock } = useServices();

    useForegroundListener(() => updateToday(clock.getNow()));

    useEffect(() => {
        const interval = setInterval(() => updateToday(clock.getNow()), POLL_INTERVAL_MS);

        return () => clearInterval(interval);
    }, [clock]);
}
