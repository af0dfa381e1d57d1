import type { SyncAccount } from '../services/syncStore';

export type WebDavInput = Record<'url' | 'username' | 'password', string>;
export type WebDavErrors = Partial<WebDavInput>;

const SCHEME_PATTERN = /^([a-z]+):\/\//i;
const SECURE_SCHEMES = ['https', 'davs', 'webdavs'];
/** The address of Nextcloud's and ownCloud's file browser, which is not their WebDAV endpoint. */
const FILE_BROWSER_PATH = /(\/index\.php)?\/apps\/files(\/.*)?$/;

/** Returns an HTTPS URL without credentials, query, fragment or trailing slash, or the message to show. */
function parseAddress(text: string, username: string): { url: string } | { error: string } {
    const address = text.replace(/[\u200b-\u200f]/g, '').replace(/^[\s<"'“]+|[\s>"'”]+$/g, '');
    const scheme = SCHEME_PATTERN.exec(address)?.[1]?.toLowerCase() ?? 'https';

    if (address === '') return { error: 'Enter your server’s address.' };
    if (!SECURE_SCHEMES.includes(scheme)) return { error: 'Use an https:// address, so your password stays private.' };

    try {
        const { host, pathname } = new URL(`https://${address.replace(SCHEME_PATTERN, '')}`);
        const path = pathname.replace(FILE_BROWSER_PATH, () => `/remote.php/dav/files/${encodeURIComponent(username)}`);

        return { url: `https://${host}${path}`.replace(/\/+$/, '') };
    } catch {
        return { error: 'Enter an address like cloud.example.com/dav.' };
    }
}

/** The password is kept exactly as typed. */
export function parseWebDavAccount(input: WebDavInput): { account: SyncAccount | null; errors: WebDavErrors } {
    const username = input.username.trim();
    const address = parseAddress(input.url, username);
    const errors: WebDavErrors = {
        url: 'error' in address ? address.error : undefined,
        username: username ? undefined : 'Enter your username.',
        password: input.password ? undefined : 'Enter your password.',
    };
    const isValid = 'url' in address && username && input.password;

    return {
        account: isValid ? { provider: 'webdav', url: address.url, username, password: input.password } : null,
        errors,
    };
}
