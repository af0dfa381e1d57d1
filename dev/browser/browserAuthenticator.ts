import { createFakeAuthenticator, type FakeAuthenticator } from '../fakeAuthenticator';

/** Resolves to true if the user approves. It is a DOM dialog, because the system's prompt is not part of the app. */
function showSimulatedPrompt(promptMessage: string): Promise<boolean> {
    const dialog = document.createElement('dialog');

    dialog.style.cssText = 'margin-top: 24px; border: 0; border-radius: 14px; font: 15px system-ui; text-align: center';
    dialog.innerHTML = `<form method="dialog">
        <small>Simulated system prompt</small>
        <p></p>
        <button style="padding: 12px 20px">Deny</button>
        <button style="padding: 12px 20px" value="approve" autofocus>Approve</button>
    </form>`;
    dialog.querySelector('p')?.append(promptMessage);
    document.body.append(dialog);
    dialog.showModal();

    return new Promise((resolve) => {
        dialog.addEventListener('close', () => {
            dialog.remove();
            resolve(dialog.returnValue === 'approve');
        });
    });
}

/** Waits for the user before it succeeds. An immediate success would unlock the app before the lock screen is seen. */
export function createBrowserAuthenticator(): FakeAuthenticator {
    const fake = createFakeAuthenticator();
    const getConfiguredResult = fake.authenticate;

    fake.authenticate = async (promptMessage) => {
        const result = await getConfiguredResult(promptMessage);

        return result === 'success' && !(await showSimulatedPrompt(promptMessage)) ? 'cancelled' : result;
    };

    return fake;
}
