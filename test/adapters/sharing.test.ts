import { Share } from 'react-native';

import { androidSharing } from '../../src/adapters/androidSharing';
import { iosSharing } from '../../src/adapters/iosSharing';

const mockOpenChooser = jest.fn();

jest.mock('../../modules/share-chooser', () => ({ getShareChooserModule: () => ({ openChooser: mockOpenChooser }) }));
jest.mock('expo-file-system', () => ({
    File: jest.fn((uri: string) => ({ contentUri: uri.replace('file://', 'content://provider') })),
}));

const URI = 'file:///Passport.pdf';

describe('iOS', () => {
    it.each([
        ['com.apple.UIKit.activity.Mail', 'Mail'],
        ['com.apple.DocumentManagerUICore.SaveToFiles', 'Files'],
        ['net.whatsapp.WhatsApp.ShareExtension', 'WhatsApp'],
        ['com.example.hotel.share', 'com.example.hotel.share'],
        [undefined, null],
    ])('reports the activity type %s as %s', async (activityType, destination) => {
        jest.spyOn(Share, 'share').mockResolvedValue({ action: 'sharedAction', activityType });

        expect(await iosSharing.shareFile(URI, 'application/pdf')).toEqual({ isCompleted: true, destination });
    });

    it('reports a dismissed sheet as not completed', async () => {
        jest.spyOn(Share, 'share').mockResolvedValue({ action: 'dismissedAction' });

        expect(await iosSharing.shareFile(URI, 'application/pdf')).toEqual({ isCompleted: false });
    });
});

describe('Android', () => {
    it.each(['Gmail', null])('reports a chosen target with the app name %s as completed', async (appName) => {
        mockOpenChooser.mockResolvedValue({ appName });

        expect(await androidSharing.shareFile(URI, 'application/pdf')).toEqual({
            isCompleted: true,
            destination: appName,
        });
        expect(mockOpenChooser).toHaveBeenLastCalledWith('content://provider/Passport.pdf', 'application/pdf');
    });

    it('reports a dismissed chooser as not completed', async () => {
        mockOpenChooser.mockResolvedValue(null);

        expect(await androidSharing.shareFile(URI, 'application/pdf')).toEqual({ isCompleted: false });
    });
});
