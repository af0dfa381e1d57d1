import { registerRootComponent } from 'expo';
import { Suspense, use } from 'react';

import { App } from '../src/App';
import { openStorage } from '../src/storage/openStorage';
import { listDocuments } from '../src/storage/repositories/documentRepository';
import { createBrowserServices } from './browser/createBrowserServices';
import { simulateAbsence } from './browser/simulateAbsence';
import { DevControls } from './controls/DevControls';
import { saveSampleFamily } from './sampleFamily';

const services = createBrowserServices();

/** Saves the sample family, once, before the app opens the database. */
async function loadSampleFamily(): Promise<void> {
    const storage = await openStorage(services);

    services.reminders.currentPermission = 'granted';

    if ((await storage.database.read(listDocuments)).length === 0) {
        await saveSampleFamily({ ...storage, services, reportError });
    }

    await storage.database.close();
    history.replaceState(null, '', '/');
}

const preparation = new URLSearchParams(location.search).has('sample') ? loadSampleFamily() : Promise.resolve();

function PreparedApp() {
    use(preparation);

    return <App services={services} />;
}

// The browser tests drive the stand-ins through this global.
Object.assign(globalThis, {
    validayDev: { services, simulateAbsence: (durationMs: number) => simulateAbsence(services.clock, durationMs) },
});

registerRootComponent(() => (
    <Suspense>
        <PreparedApp />
        <DevControls services={services} />
    </Suspense>
));
