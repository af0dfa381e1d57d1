import { join } from 'node:path';

import { AndroidConfig, type ConfigPlugin, withAndroidManifest, withDangerousMod, XML } from 'expo/config-plugins';

const RULES_RESOURCE_NAME = 'data_extraction_rules';
const STORAGE_DOMAINS = [
    'root',
    'file',
    'database',
    'sharedpref',
    'external',
    'device_root',
    'device_file',
    'device_database',
    'device_sharedpref',
];

async function writeExtractionRules(projectRoot: string): Promise<void> {
    const resourceDirectory = await AndroidConfig.Paths.getResourceFolderAsync(projectRoot);
    const exclusions = { exclude: STORAGE_DOMAINS.map((domain) => ({ $: { domain, path: '.' } })) };

    await XML.writeXMLAsync({
        path: join(resourceDirectory, 'xml', `${RULES_RESOURCE_NAME}.xml`),
        xml: { 'data-extraction-rules': { 'cloud-backup': exclusions, 'device-transfer': exclusions } },
    });
}

/** From Android 12, `allowBackup: false` stops cloud backup but not device transfer; extraction rules stop both. */
const withoutAndroidBackup: ConfigPlugin = (config) => {
    const configWithManifest = withAndroidManifest(config, (modConfig) => {
        const application = AndroidConfig.Manifest.getMainApplicationOrThrow(modConfig.modResults);

        application.$['android:dataExtractionRules'] = `@xml/${RULES_RESOURCE_NAME}`;

        return modConfig;
    });

    return withDangerousMod(configWithManifest, [
        'android',
        async (modConfig) => {
            await writeExtractionRules(modConfig.modRequest.projectRoot);

            return modConfig;
        },
    ]);
};

export default withoutAndroidBackup;
