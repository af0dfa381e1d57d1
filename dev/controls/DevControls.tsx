import { type CSSProperties, useState } from 'react';

import { formatCount } from '../../src/domain/labels';
import type { BrowserServices } from '../browser/createBrowserServices';
import { simulateAbsence } from '../browser/simulateAbsence';
import { listModeControls } from './modeControls';

const DAY_MS = 86_400_000;
const ABSENCES = { '90 seconds': 90_000, '1 day': DAY_MS, '30 days': 30 * DAY_MS };

function DevPanel({ services, onClose }: { services: BrowserServices; onClose(): void }) {
    const { clock, reminders } = services;
    const pendingReminders = reminders.listPending();

    function closeAfter(action: () => void) {
        action();
        onClose();
    }

    return (
        <div style={styles.panel}>
            <strong>{clock.getNow().toLocaleString()}</strong>
            <button onClick={() => location.assign('?sample')}>Load the sample family</button>
            {Object.entries(ABSENCES).map(([label, durationMs]) => (
                <button key={label} onClick={() => closeAfter(() => simulateAbsence(clock, durationMs))}>
                    Leave the app for {label}
                </button>
            ))}
            {listModeControls(services).map(({ label, options, getValue, setValue }) => (
                <label key={label} style={styles.mode}>
                    {label}
                    <select
                        defaultValue={getValue()}
                        onChange={(event) => {
                            setValue(event.target.value);
                            simulateAbsence(clock, 0);
                        }}
                    >
                        {options.map((option) => (
                            <option key={option}>{option}</option>
                        ))}
                    </select>
                </label>
            ))}
            <strong>{formatCount(pendingReminders.length, 'reminder')} scheduled</strong>
            {pendingReminders.map(({ id, docId, fireAt, text }) => (
                <button key={id} onClick={() => closeAfter(() => docId && reminders.tapNotification(docId))}>
                    {fireAt.toLocaleString()}: {text}
                </button>
            ))}
        </div>
    );
}

/** A tab on the left edge of the preview that opens the controls of the stand-ins. */
export function DevControls({ services }: { services: BrowserServices }) {
    const [isOpen, setIsOpen] = useState(false);

    return (
        <aside id="dev-controls" aria-label="Developer controls" style={styles.container}>
            {isOpen && <DevPanel services={services} onClose={() => setIsOpen(false)} />}
            <button aria-expanded={isOpen} style={styles.tab} onClick={() => setIsOpen(!isOpen)}>
                dev
            </button>
        </aside>
    );
}

const styles = {
    container: {
        position: 'fixed',
        left: 0,
        bottom: 150,
        zIndex: 10_000,
        display: 'flex',
        alignItems: 'flex-end',
        font: '13px sans-serif',
    },
    tab: {
        padding: '8px 0',
        border: 0,
        borderRadius: '0 6px 6px 0',
        background: '#566B8A',
        color: 'white',
        fontSize: 10,
        writingMode: 'vertical-rl',
    },
    panel: {
        display: 'grid',
        gap: 6,
        width: 280,
        maxHeight: '70vh',
        overflow: 'auto',
        padding: 10,
        background: '#14151B',
        color: 'white',
    },
    mode: { display: 'flex', justifyContent: 'space-between', gap: 8 },
} satisfies Record<string, CSSProperties>;
