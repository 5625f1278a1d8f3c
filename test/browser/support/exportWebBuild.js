import path from 'node:path';
import { exportBundles } from '../../../scripts/exportBundles.js';

const ROOT_DIRECTORY = path.resolve(import.meta.dirname, '../../..');

/** Exports the dev entry for web, unless TEST_WEB_DIRECTORY already names an export. Workers inherit the variable. */
export default function exportWebBuild() {
    if (!process.env.TEST_WEB_DIRECTORY) {
        process.env.TEST_WEB_DIRECTORY = path.join(ROOT_DIRECTORY, '.cache/browser-web');
        exportBundles({
            projectDirectory: path.join(ROOT_DIRECTORY, 'dev/kiosk'),
            outputDirectory: process.env.TEST_WEB_DIRECTORY,
            platforms: ['web'],
            env: { LANAI_API_URL: '' },
        });
    }
}
