import { existsSync, readFileSync, rmSync } from 'node:fs';
import { join } from 'node:path';

import plist from '@expo/plist';

import { generateNativeProjects, readXmlRoot, runAutolinking, type XmlElement } from './nativeProjects';

const ML_KIT_PACKAGE = '@react-native-ml-kit/text-recognition';

let projectDirectory: string;

function readProjectFile(path: string): string {
    return readFileSync(join(projectDirectory, path), 'utf8');
}

function listNames(elements: XmlElement[] = [], { isRemoved = false } = {}): string[] {
    return elements.filter(({ $ }) => ($['tools:node'] === 'remove') === isRemoved).map(({ $ }) => $['android:name']);
}

beforeAll(() => {
    projectDirectory = generateNativeProjects();
});

afterAll(() => rmSync(projectDirectory, { recursive: true }));

describe('Android', () => {
    const expectedPermissions = [
        'android.permission.ACCESS_NETWORK_STATE',
        'android.permission.CAMERA',
        'android.permission.INTERNET',
        'android.permission.POST_NOTIFICATIONS',
        'android.permission.RECEIVE_BOOT_COMPLETED',
        'android.permission.USE_BIOMETRIC',
        'android.permission.USE_FINGERPRINT',
        'android.permission.VIBRATE',
        'com.android.vending.BILLING',
    ];
    let manifest: XmlElement;
    let application: XmlElement;
    let autolinking: { modules: { projects: { sourceDir: string }[] }[]; configuration: object };
    let libraries: Record<string, { platforms: { android: { sourceDir: string } } }>;

    beforeAll(async () => {
        manifest = await readXmlRoot(join(projectDirectory, 'android/app/src/main/AndroidManifest.xml'));
        [application] = manifest.application ?? [];
        autolinking = runAutolinking('resolve', 'android');
        libraries = runAutolinking('react-native-config', 'android').dependencies;
    });

    it('requests exactly the permissions that the app uses', () => {
        expect(listNames(manifest['uses-permission']).sort()).toEqual(expectedPermissions);
    });

    it('removes every other permission that a linked package declares', async () => {
        const manifestPaths = [
            ...autolinking.modules.flatMap(({ projects }) => projects),
            ...Object.values(libraries).map(({ platforms }) => platforms.android),
        ].map(({ sourceDir }) => join(sourceDir, 'src/main/AndroidManifest.xml'));
        const manifests = await Promise.all(manifestPaths.filter(existsSync).map(readXmlRoot));
        const declaredNames = manifests.flatMap((libraryManifest) => listNames(libraryManifest['uses-permission']));
        const handledNames = [...expectedPermissions, ...listNames(manifest['uses-permission'], { isRemoved: true })];

        expect(declaredNames).toContain('android.permission.READ_EXTERNAL_STORAGE');
        expect(declaredNames.filter((name) => !handledNames.includes(name))).toEqual([]);
    });

    it('turns off cloud backup and names the extraction rules', () => {
        expect(application.$).toMatchObject({
            'android:allowBackup': 'false',
            'android:dataExtractionRules': '@xml/data_extraction_rules',
        });
    });

    it.each(['cloud-backup', 'device-transfer'])('excludes all app data from %s', async (tag) => {
        const rules = await readXmlRoot(
            join(projectDirectory, 'android/app/src/main/res/xml/data_extraction_rules.xml')
        );
        const domains = ['root', 'file', 'database', 'sharedpref', 'external'];

        expect(rules[tag]).toEqual([
            { exclude: expect.arrayContaining(domains.map((domain) => ({ $: { domain, path: '.' } }))) },
        ]);
    });

    it.each([
        ['service', 'com.google.android.datatransport.runtime.backends.TransportBackendDiscovery'],
        ['service', 'com.google.android.datatransport.runtime.scheduling.jobscheduling.JobInfoSchedulerService'],
        [
            'receiver',
            'com.google.android.datatransport.runtime.scheduling.jobscheduling.AlarmManagerSchedulerBroadcastReceiver',
        ],
        ['provider', 'com.google.firebase.provider.FirebaseInitProvider'],
        ['service', 'com.google.firebase.components.ComponentDiscoveryService'],
        ['service', 'com.google.firebase.messaging.FirebaseMessagingService'],
        ['service', 'expo.modules.notifications.service.ExpoFirebaseMessagingService'],
        ['receiver', 'com.google.firebase.iid.FirebaseInstanceIdReceiver'],
        ['meta-data', 'com.google.mlkit.vision.DEPENDENCIES'],
    ])('removes the %s %s', (tag, name) => {
        expect(listNames(application[tag], { isRemoved: true })).toContain(name);
    });

    it('opts out of WebView metrics and Safe Browsing lookups', () => {
        expect(application['meta-data']).toEqual(
            expect.arrayContaining([
                { $: { 'android:name': 'android.webkit.WebView.MetricsOptOut', 'android:value': 'true' } },
                { $: { 'android:name': 'android.webkit.WebView.EnableSafeBrowsing', 'android:value': 'false' } },
            ])
        );
    });

    it('builds SQLite with SQLCipher', () => {
        expect(readProjectFile('android/gradle.properties')).toContain('expo.sqlite.useSQLCipher=true');
    });

    it('builds the camera from source without the barcode scanner', () => {
        expect(readProjectFile('android/gradle.properties')).toContain('expo.camera.barcode-scanner-enabled=false');
        expect(autolinking.configuration).toEqual({ buildFromSource: ['expo-camera'] });
    });

    it('links ML Kit', () => {
        expect(Object.keys(libraries)).toContain(ML_KIT_PACKAGE);
    });
});

describe('iOS', () => {
    function readPlist(fileName: string) {
        return plist.parse(readProjectFile(`ios/Validay/${fileName}`));
    }

    it('describes exactly the permissions that the app uses, in its own words', () => {
        const descriptions = Object.entries(readPlist('Info.plist')).filter(([key]) =>
            key.endsWith('UsageDescription')
        );

        expect(descriptions).toEqual([
            ['NSCameraUsageDescription', expect.stringMatching(/^Validay uses the camera/)],
            ['NSFaceIDUsageDescription', expect.stringMatching(/^Validay uses Face ID/)],
            ['NSLocalNetworkUsageDescription', expect.stringMatching(/^Validay uses your local network/)],
            ['NSPhotoLibraryUsageDescription', expect.stringMatching(/^Validay opens only the photos/)],
        ]);
    });

    it.each(['UIBackgroundModes', 'UIFileSharingEnabled', 'LSSupportsOpeningDocumentsInPlace'])(
        'does not set %s',
        (key) => {
            expect(Object.keys(readPlist('Info.plist'))).not.toContain(key);
        }
    );

    it('has the file protection and CloudKit entitlements and no push entitlement', () => {
        expect(readPlist('Validay.entitlements')).toEqual({
            'com.apple.developer.default-data-protection': 'NSFileProtectionComplete',
            'com.apple.developer.icloud-container-identifiers': ['iCloud.app.validay'],
            'com.apple.developer.icloud-services': ['CloudKit'],
        });
    });

    it('declares no tracking and no collected data in the privacy manifest', () => {
        expect(readPlist('PrivacyInfo.xcprivacy')).toMatchObject({
            NSPrivacyTracking: false,
            NSPrivacyTrackingDomains: [],
            NSPrivacyCollectedDataTypes: [],
        });
    });

    it('builds SQLite with SQLCipher and the camera without the barcode scanner', () => {
        expect(JSON.parse(readProjectFile('ios/Podfile.properties.json'))).toMatchObject({
            'expo.sqlite.useSQLCipher': 'true',
            'expo.camera.barcode-scanner-enabled': 'false',
        });
    });

    it('registers the subscriber that excludes app data from backups', () => {
        expect(runAutolinking('resolve', 'ios').modules).toContainEqual(
            expect.objectContaining({ appDelegateSubscribers: ['BackupExclusionSubscriber'] })
        );
    });

    it('does not link ML Kit', () => {
        expect(Object.keys(runAutolinking('react-native-config', 'ios').dependencies)).not.toContain(ML_KIT_PACKAGE);
    });
});
