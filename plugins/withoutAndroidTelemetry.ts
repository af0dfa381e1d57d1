import { AndroidConfig, type ConfigPlugin, withAndroidManifest } from 'expo/config-plugins';

const DATA_TRANSPORT_PACKAGE = 'com.google.android.datatransport.runtime';

/**
 * Elements that library manifests would merge in. Data transport uploads the usage metrics of ML Kit and Play Billing.
 * Firebase messaging is a dependency of expo-notifications that local notifications do not use.
 */
const REMOVED_NAMES_BY_TAG = {
    service: [
        `${DATA_TRANSPORT_PACKAGE}.backends.TransportBackendDiscovery`,
        `${DATA_TRANSPORT_PACKAGE}.scheduling.jobscheduling.JobInfoSchedulerService`,
        'com.google.firebase.components.ComponentDiscoveryService',
        'com.google.firebase.messaging.FirebaseMessagingService',
        'expo.modules.notifications.service.ExpoFirebaseMessagingService',
    ],
    receiver: [
        `${DATA_TRANSPORT_PACKAGE}.scheduling.jobscheduling.AlarmManagerSchedulerBroadcastReceiver`,
        'com.google.firebase.iid.FirebaseInstanceIdReceiver',
    ],
    provider: ['com.google.firebase.provider.FirebaseInitProvider'],
    // expo-camera's request that Play services download the barcode scanner.
    'meta-data': ['com.google.mlkit.vision.DEPENDENCIES'],
};

/** PDF export renders in a WebView. */
const WEB_VIEW_META_DATA = {
    'android.webkit.WebView.MetricsOptOut': 'true',
    'android.webkit.WebView.EnableSafeBrowsing': 'false',
};

interface ManifestElement {
    $: { 'android:name': string; 'tools:node'?: string };
}

type ElementsByTag = Partial<Record<keyof typeof REMOVED_NAMES_BY_TAG, ManifestElement[]>>;

function addRemovalMarkers(application: ElementsByTag): void {
    for (const tag of Object.keys(REMOVED_NAMES_BY_TAG) as (keyof ElementsByTag)[]) {
        const names = REMOVED_NAMES_BY_TAG[tag];

        application[tag] = [
            ...(application[tag] ?? []).filter((element) => !names.includes(element.$['android:name'])),
            ...names.map((name) => ({ $: { 'android:name': name, 'tools:node': 'remove' } })),
        ];
    }
}

const withoutAndroidTelemetry: ConfigPlugin = (config) =>
    withAndroidManifest(config, (modConfig) => {
        const manifest = AndroidConfig.Manifest.ensureToolsAvailable(modConfig.modResults);
        const application = AndroidConfig.Manifest.getMainApplicationOrThrow(manifest);

        addRemovalMarkers(application);

        for (const [name, value] of Object.entries(WEB_VIEW_META_DATA)) {
            AndroidConfig.Manifest.addMetaDataItemToMainApplication(application, name, value);
        }

        return modConfig;
    });

export default withoutAndroidTelemetry;
