import { execFileSync } from 'node:child_process';
import { cpSync, mkdtempSync, symlinkSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join, resolve } from 'node:path';

import { XML } from 'expo/config-plugins';

const PROJECT_ROOT = resolve(__dirname, '../..');

/** An element as xml2js represents it: attributes under `$`, and an array of children for each tag. */
export type XmlElement = { $: Record<string, string> } & { [tag: string]: XmlElement[] | undefined };

function runExpoScript(scriptName: string, scriptArguments: string[], workingDirectory: string): string {
    return execFileSync(process.execPath, [require.resolve(`expo/bin/${scriptName}`), ...scriptArguments], {
        cwd: workingDirectory,
        encoding: 'utf8',
        stdio: 'pipe',
        env: { ...process.env, CI: '1', EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' },
    });
}

/** Runs `expo prebuild` in a temporary copy of the project, which the caller deletes, and returns its path. */
export function generateNativeProjects(): string {
    const directory = mkdtempSync(join(tmpdir(), 'validay-prebuild-'));

    for (const path of ['app.config.ts', 'package.json', 'plugins', 'src/assets']) {
        cpSync(join(PROJECT_ROOT, path), join(directory, path), { recursive: true });
    }

    symlinkSync(join(PROJECT_ROOT, 'node_modules'), join(directory, 'node_modules'), 'junction');
    runExpoScript('cli', ['prebuild', '--no-install'], directory);

    return directory;
}

/** `resolve` lists the Expo modules; `react-native-config` lists the other native libraries. */
export function runAutolinking(command: 'resolve' | 'react-native-config', platform: 'ios' | 'android') {
    return JSON.parse(runExpoScript('autolinking', [command, '--platform', platform, '--json'], PROJECT_ROOT));
}

export async function readXmlRoot(path: string): Promise<XmlElement> {
    return Object.values(await XML.readXMLAsync({ path }))[0] as XmlElement;
}
