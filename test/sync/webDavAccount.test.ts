import { parseWebDavAccount } from '../../src/sync/webDavAccount';

const parseAddress = (url: string) => parseWebDavAccount({ url, username: ' ana ', password: ' secret' });

describe('parseWebDavAccount', () => {
    it.each([
        ['https://cloud.example.com/dav', 'https://cloud.example.com/dav'],
        ['cloud.example.com/dav/', 'https://cloud.example.com/dav'],
        [' <HTTPS://Cloud.Example.com/dav>\n', 'https://cloud.example.com/dav'],
        ['davs://cloud.example.com/dav?x=1#top', 'https://cloud.example.com/dav'],
        ['https://ana:secret@cloud.example.com/dav', 'https://cloud.example.com/dav'],
        ['nas.local:5006/My Files', 'https://nas.local:5006/My%20Files'],
        ['https://example.com/nc/index.php/apps/files/files?dir=/', 'https://example.com/nc/remote.php/dav/files/ana'],
    ])('reads %j as %s', (text, url) => {
        expect(parseAddress(text).account).toEqual({ provider: 'webdav', url, username: 'ana', password: ' secret' });
    });

    it.each([
        ['http://cloud.example.com', 'Use an https:// address, so your password stays private.'],
        ['my cloud', 'Enter an address like cloud.example.com/dav.'],
        ['https://', 'Enter an address like cloud.example.com/dav.'],
        [' ', 'Enter your server’s address.'],
    ])('refuses %j', (text, message) => {
        expect(parseAddress(text)).toEqual({ account: null, errors: { url: message } });
    });

    it('requires a username and a password', () => {
        expect(parseWebDavAccount({ url: 'example.com', username: ' ', password: '' })).toEqual({
            account: null,
            errors: { username: 'Enter your username.', password: 'Enter your password.' },
        });
    });
});
