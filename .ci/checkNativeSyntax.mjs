/** Checks the syntax of the Swift and Kotlin files in modules/. It does not check types. */
import { spawnSync } from 'node:child_process';
import { readdirSync, readFileSync } from 'node:fs';
import { join } from 'node:path';

import swift from '@ast-grep/lang-swift';
import { parse, registerDynamicLanguage } from '@ast-grep/napi';

const MODULES_DIRECTORY = 'modules';

function listSourceFiles(extension) {
    return readdirSync(MODULES_DIRECTORY, { recursive: true })
        .filter((path) => path.endsWith(extension) && !/[\\/]android[\\/]build[\\/]/.test(path))
        .map((path) => join(MODULES_DIRECTORY, path));
}

/** The parser marks unexpected tokens as ERROR nodes and inserts an empty node for a missing token. */
function findSyntaxErrors(node) {
    const isMissingToken = node.isLeaf() && node.text() === '';

    return node.kind() === 'ERROR' || isMissingToken ? [node] : node.children().flatMap(findSyntaxErrors);
}

function checkSwiftFiles(paths) {
    registerDynamicLanguage({ swift });

    const messages = paths.flatMap((path) =>
        findSyntaxErrors(parse('swift', readFileSync(path, 'utf8')).root()).map((node) => {
            const { line, column } = node.range().start;

            return `${path}:${line + 1}:${column + 1}: Swift syntax error`;
        })
    );

    messages.forEach((message) => console.error(message));

    return messages.length === 0;
}

function checkKotlinFiles(paths) {
    const { error, status } = spawnSync('ktlint', ['--relative', ...paths], { stdio: 'inherit' });

    if (error) console.error(`Running ktlint from PATH failed: ${error.message}`);

    return status === 0;
}

const swiftPaths = listSourceFiles('.swift');
const kotlinPaths = listSourceFiles('.kt');
const results = [checkSwiftFiles(swiftPaths), checkKotlinFiles(kotlinPaths)];

console.log(`Checked ${swiftPaths.length} Swift and ${kotlinPaths.length} Kotlin files.`);
process.exitCode = results.every(Boolean) ? 0 : 1;
