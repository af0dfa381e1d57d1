import { Share } from 'react-native';

import type { Sharing } from '../services/sharing';

/** iOS reports an activity type or an extension's bundle identifier, and has no API for its display name. */
const DESTINATIONS_BY_PREFIX = {
    'com.apple.UIKit.activity.AirDrop': 'AirDrop',
    'com.apple.UIKit.activity.CopyToPasteboard': 'Clipboard',
    'com.apple.UIKit.activity.Mail': 'Mail',
    'com.apple.UIKit.activity.MarkupAsPDF': 'Markup',
    'com.apple.UIKit.activity.Message': 'Messages',
    'com.apple.UIKit.activity.OpenInIBooks': 'Books',
    'com.apple.UIKit.activity.Print': 'Print',
    'com.apple.CloudDocsUI.': 'Files',
    'com.apple.DocumentManagerUICore.': 'Files',
    'com.apple.mobilenotes.': 'Notes',
    'com.facebook.Messenger.': 'Messenger',
    'com.getdropbox.Dropbox.': 'Dropbox',
    'com.google.Drive.': 'Google Drive',
    'com.google.Gmail.': 'Gmail',
    'com.microsoft.Office.Outlook.': 'Outlook',
    'com.tencent.xin.': 'WeChat',
    'jp.naver.line.': 'LINE',
    'net.whatsapp.': 'WhatsApp',
    'org.whispersystems.signal.': 'Signal',
    'ph.telegra.Telegraph.': 'Telegram',
};

/** An unlisted `activityType` is kept as it is, since it still identifies the app. */
function getDestination(activityType: string): string {
    const entry = Object.entries(DESTINATIONS_BY_PREFIX).find(([prefix]) => activityType.startsWith(prefix));

    return entry?.[1] ?? activityType;
}

export const iosSharing: Sharing = {
    async shareFile(uri) {
        const { action, activityType } = await Share.share({ url: uri });

        if (action !== Share.sharedAction) return { isCompleted: false };

        return { isCompleted: true, destination: activityType ? getDestination(activityType) : null };
    },
};
