import { act, screen, waitFor } from '@testing-library/react-native';
import { Platform } from 'react-native';

import { setLockEnabled } from '../../src/operations/setLockEnabled';
import { openTab, pressButton, pressControl, renderApp, setAppState, simulateAbsence } from '../support/renderApp';
import { addDocument, addPerson } from '../support/testRecords';
import { createTestContext } from '../support/testServices';

const LOCK_TITLE = 'Validay is locked';
const ATTENTION_LABEL = 'Next needing attention: Mia’s passport, 20 days';
const NOT_ENROLLED_MESSAGE = Platform.select({
    ios: 'Set up Face ID or a passcode in system settings',
    android: 'Set up a fingerprint or a passcode in system settings',
});

async function launchWithPassport({ isLockEnabled = true, ...authenticatorModes }: Record<string, unknown> = {}) {
    const context = await createTestContext();
    const { id: personId } = await addPerson(context);
    const document = await addDocument(context, { personId, values: { expiryDate: '2027-01-30' } });

    if (isLockEnabled) await setLockEnabled(context, true);
    Object.assign(context.services.authenticator, authenticatorModes);

    return { ...(await renderApp(context.services)), documentId: document.id };
}

/** Unlocks at launch, and cancels every later prompt. */
async function launchUnlocked() {
    const app = await launchWithPassport();

    await screen.findByLabelText(ATTENTION_LABEL);
    app.authenticator.result = 'cancelled';

    return app;
}

async function unlockApp({ authenticator }) {
    authenticator.result = 'success';
    await pressButton(/^Unlock/);
}

/** Searches the whole tree, including hidden elements and accessibility labels. */
function expectOnlyLockScreen() {
    const options = { includeHiddenElements: true };

    expect(screen.getByText(LOCK_TITLE)).toBeOnTheScreen();
    expect(screen.queryAllByText(/Mia|passport|533401372/i, options)).toEqual([]);
    expect(screen.queryAllByLabelText(/Mia|passport|533401372/i, options)).toEqual([]);
}

describe('timeout', () => {
    it('check 11: locks after 90 s in the background, and unlocks to Radar', async () => {
        const app = await launchUnlocked();

        await openTab('People');
        await simulateAbsence(app, 90_000);

        expectOnlyLockScreen();
        expect(app.screenPrivacy.dismissalCount).toBe(2);

        await unlockApp(app);

        expect(await screen.findByLabelText(ATTENTION_LABEL)).toBeOnTheScreen();
    });

    it('check 11: stays unlocked after exactly 60 s, and locks after 60.001 s', async () => {
        const app = await launchUnlocked();

        await simulateAbsence(app, 60_000);
        expect(screen.getByLabelText(ATTENTION_LABEL)).toBeOnTheScreen();

        await simulateAbsence(app, 60_001);
        expectOnlyLockScreen();
    });

    it('check 11: shows no dialog that was open', async () => {
        const app = await launchUnlocked();

        await openTab('People');
        await pressButton('Child · 1 document');
        await pressButton('Delete person');
        await screen.findByText('Delete Mia?');
        await simulateAbsence(app, 90_000);

        expectOnlyLockScreen();
    });

    it('check 11: shows no sheet that was open', async () => {
        const app = await launchUnlocked();

        await pressButton(ATTENTION_LABEL);
        await pressButton('More actions');
        await screen.findByText('Archive');
        await simulateAbsence(app, 90_000);

        expectOnlyLockScreen();
        expect(screen.queryByText('Archive', { includeHiddenElements: true })).toBeNull();
    });

    it.each([
        { name: 'is set back', now: new Date(2027, 0, 10, 11, 59) },
        { name: 'alone has advanced overnight', now: new Date(2027, 0, 11, 7) },
    ])('locks when the wall clock $name', async ({ now }) => {
        const { clock } = await launchUnlocked();

        await setAppState('background');
        clock.setNow(now);
        await setAppState('active');

        expectOnlyLockScreen();
    });

    it('does not time the inactive state', async () => {
        const { clock } = await launchUnlocked();

        await setAppState('inactive');
        clock.advanceTime(90_000);
        await setAppState('active');

        expect(screen.getByLabelText(ATTENTION_LABEL)).toBeOnTheScreen();
    });

    it('hides the content of an open sheet only while it is in the background', async () => {
        await launchUnlocked();
        await pressButton(ATTENTION_LABEL);
        await pressButton('More actions');

        const content = (await screen.findByTestId('AnimatedView')).find(
            (node) => node.type === 'View' && node.props['aria-hidden'] === false
        );

        await setAppState('background');
        expect(content).toHaveStyle({ opacity: 0 });

        await setAppState('active');
        expect(screen.getByText('Archive')).toBeVisible();
    });

    it('covers the content while it is in the background', async () => {
        await launchUnlocked();
        await setAppState('background');

        expect(screen.queryByLabelText(ATTENTION_LABEL)).toBeNull();
    });
});

describe('lock screen', () => {
    it('opens a tapped reminder only after a successful unlock', async () => {
        const app = await launchUnlocked();

        await setAppState('background');
        app.clock.advanceTime(90_000);
        await act(async () => app.reminders.tapNotification(app.documentId));
        await setAppState('active');
        await pressButton(/^Unlock/);

        expectOnlyLockScreen();

        await unlockApp(app);

        expect(await screen.findByText('533401372')).toBeOnTheScreen();
    });

    it('does not reopen a cancelled prompt when the app becomes active', async () => {
        const app = await launchWithPassport({ result: 'cancelled' });

        await screen.findByText('Use passcode');
        app.authenticator.result = 'success';
        await simulateAbsence(app, 1000);

        expectOnlyLockScreen();
    });

    it('explains a lockout', async () => {
        await launchWithPassport({ result: 'lockedOut' });

        expect(await screen.findByText(/^Too many attempts/)).toBeOnTheScreen();
    });

    it('offers the passcode when no biometrics are enrolled', async () => {
        await launchWithPassport({ method: 'passcode', result: 'cancelled' });

        expect(await screen.findByText(NOT_ENROLLED_MESSAGE)).toBeOnTheScreen();
        expect(screen.getByRole('button', { name: 'Unlock with passcode' })).toBeOnTheScreen();
    });

    it('stays locked and links to the system settings after the device passcode is removed', async () => {
        await launchWithPassport({ method: 'none' });
        await screen.findByRole('button', { name: 'Open settings' });
        await pressButton('Unlock');

        expectOnlyLockScreen();
    });
});

describe('lock setting', () => {
    it('turns on from the offer on Radar, and hides the app in the app switcher', async () => {
        const { screenPrivacy } = await launchWithPassport({ isLockEnabled: false });

        await pressButton('Turn on app lock');
        await screen.findByText('App lock is on');

        expect(screenPrivacy.isAppSwitcherHidden).toBe(true);
        expect(screen.queryByText('Lock Validay?')).toBeNull();
    });

    it('cannot be turned on without a device passcode', async () => {
        await launchWithPassport({ isLockEnabled: false, method: 'none' });
        await openTab('Settings');
        await pressControl('switch', 'Needs a passcode on this phone');

        expect(await screen.findByText(NOT_ENROLLED_MESSAGE)).toBeOnTheScreen();
    });

    it('stays on when authentication fails', async () => {
        const { authenticator, screenPrivacy } = await launchUnlocked();

        authenticator.result = 'failed';
        await openTab('Settings');
        await pressControl('switch', 'App lock');
        await screen.findByText(/^Your phone couldn’t confirm/);

        expect(screenPrivacy.isAppSwitcherHidden).toBe(true);
    });

    it('turns off without locking when the passcode prompt keeps the app in the background for 90 s', async () => {
        const app = await launchUnlocked();
        let completePrompt;

        app.authenticator.authenticate = () => new Promise((resolve) => (completePrompt = resolve));
        await openTab('Settings');
        await pressControl('switch', 'App lock');
        await simulateAbsence(app, 90_000);
        await act(async () => completePrompt('success'));

        await waitFor(() => expect(screen.getByRole('switch', { name: 'App lock' })).not.toBeChecked());
    });
});
