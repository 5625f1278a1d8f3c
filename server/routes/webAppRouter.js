import { existsSync } from 'node:fs';
import path from 'node:path';
import { Router } from 'express';
import expressStaticGzip from 'express-static-gzip';

// Expo puts a content hash in the name of every bundle and asset.
const HASHED_FILE_NAME = /[0-9a-f]{32}/;

function setCacheHeaders(response, filePath) {
    const isImmutable = HASHED_FILE_NAME.test(path.basename(filePath));
    response.set('Cache-Control', isImmutable ? 'public, max-age=31536000, immutable' : 'no-cache');
}

/** Serves the exported web app, and its index page for every path that a browser navigates to. */
export function createWebAppRouter(webDirectory, logger) {
    const router = Router();
    if (!existsSync(path.join(webDirectory, 'index.html'))) {
        logger.warn({ webDirectory }, 'No web build found; serving the API only. Run "npm run build" to make one');
        return router;
    }
    const serveStatic = { setHeaders: setCacheHeaders };
    router.use(expressStaticGzip(webDirectory, { enableBrotli: true, orderPreference: ['br'], serveStatic }));
    router.get('/{*path}', (request, response, next) => {
        if (request.get('accept')?.includes('text/html')) {
            response.set('Cache-Control', 'no-cache').sendFile('index.html', { root: webDirectory });
        } else {
            next();
        }
    });
    return router;
}
