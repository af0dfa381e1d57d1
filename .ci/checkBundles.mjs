// Checks the production bundles that `expo export` wrote to build/export.
import assert from 'node:assert/strict';
import { readFileSync, statSync } from 'node:fs';
import { join } from 'node:path';

const EXPORT_DIRECTORY = 'build/export';
const MAX_BYTECODE_MEGABYTES = 8.5;

const readJson = (path) => JSON.parse(readFileSync(path, 'utf8'));
const { fileMetadata } = readJson(join(EXPORT_DIRECTORY, 'metadata.json'));

for (const platform of ['ios', 'android']) {
    const bundlePath = join(EXPORT_DIRECTORY, fileMetadata[platform].bundle);
    const megabytes = statSync(bundlePath).size / 1_000_000;
    const { sources } = readJson(`${bundlePath}.map`);

    console.log(`${platform}: ${megabytes.toFixed(2)} MB of Hermes bytecode from ${sources.length} modules`);

    assert.ok(sources.includes('/src/App.tsx'), `The ${platform} source map does not list /src/App.tsx`);
    assert.deepEqual(
        sources.filter((source) => /^\/(dev|test|e2e|bench)\//.test(source)),
        [],
        `The ${platform} bundle contains development code`
    );
    assert.ok(megabytes <= MAX_BYTECODE_MEGABYTES, `The ${platform} bundle exceeds ${MAX_BYTECODE_MEGABYTES} MB`);
}
