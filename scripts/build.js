import { readdir, readFile, writeFile } from 'node:fs/promises';
import path from 'node:path';
import { promisify } from 'node:util';
import { brotliCompress, gzip } from 'node:zlib';
import { exportBundles } from './exportBundles.js';

const PROJECT_DIRECTORY = path.resolve(import.meta.dirname, '..');
const COMPRESSIBLE_FILE_PATTERN = /\.(js|css|html|json|ico)$/;
const COMPRESSORS = { br: promisify(brotliCompress), gz: promisify(gzip) };

async function writeCompressedCopies(filePath) {
    const content = await readFile(filePath);
    for (const [extension, compress] of Object.entries(COMPRESSORS)) {
        await writeFile(`${filePath}.${extension}`, await compress(content));
    }
}

async function compressDirectory(directory) {
    const fileNames = await readdir(directory, { recursive: true });
    const compressibleNames = fileNames.filter((fileName) => COMPRESSIBLE_FILE_PATTERN.test(fileName));
    await Promise.all(compressibleNames.map((fileName) => writeCompressedCopies(path.join(directory, fileName))));
}

async function buildWeb() {
    const outputDirectory = path.join(PROJECT_DIRECTORY, 'dist/web');
    exportBundles({ projectDirectory: PROJECT_DIRECTORY, outputDirectory, platforms: ['web'] });
    await compressDirectory(outputDirectory);
}

function buildNative() {
    exportBundles({
        projectDirectory: PROJECT_DIRECTORY,
        outputDirectory: path.join(PROJECT_DIRECTORY, 'dist/native'),
        platforms: ['android', 'ios'],
        // The Hermes compiler's Linux binary is x86-64 only.
        flags: process.platform === 'linux' && process.arch !== 'x64' ? ['--no-bytecode'] : [],
    });
    if (!process.env.LANAI_API_URL) {
        console.warn('LANAI_API_URL is not set, so the native bundles have no server address.');
    }
}

const [target = 'all'] = process.argv.slice(2);
if (!['all', 'web'].includes(target)) {
    console.error('Usage: npm run build [-- web]');
    process.exit(2);
}
await buildWeb();
if (target === 'all') {
    buildNative();
}
