import cors from 'cors';
import express, { json } from 'express';
import helmet from 'helmet';
import { pinoHttp } from 'pino-http';
import { AppError } from '../../common/AppError.js';
import { createErrorHandler } from './errorHandler.js';
import { createApiRouter } from './index.js';
import { createWebAppRouter } from './webAppRouter.js';

const MAX_BODY_SIZE = '64kb';
const MAX_BODY_DEPTH = 8;

function exceedsDepth(value, remainingDepth) {
    if (value === null || typeof value !== 'object') {
        return false;
    }
    return remainingDepth === 0 || Object.values(value).some((child) => exceedsDepth(child, remainingDepth - 1));
}

function limitBodyDepth(request, _response, next) {
    next(exceedsDepth(request.body, MAX_BODY_DEPTH) ? new AppError('payload_too_nested') : undefined);
}

// Headers, query strings and bodies may hold tokens, PINs and passwords, so none is logged.
const LOG_SERIALIZERS = {
    req: ({ method, url }) => ({ method, path: url.split('?')[0] }),
    res: ({ statusCode }) => ({ statusCode }),
};

function createBaseApp({ settings, logger }) {
    const app = express();
    app.set('trust proxy', settings.trustedProxyCount);
    app.set('etag', false);
    app.use(pinoHttp({ logger, serializers: LOG_SERIALIZERS, wrapSerializers: false }));
    // A server on the home network may have no TLS, so its requests must not be upgraded.
    const directives = { upgradeInsecureRequests: null, connectSrc: ["'self'", 'ws:', 'wss:'] };
    app.use(helmet({ contentSecurityPolicy: { directives } }));
    // Requests are authorised by bearer token and never by cookie, so any origin may call.
    app.use(cors({ maxAge: 86_400 }));
    return app;
}

/** `extraRouter` lets an entry point add routes of its own. */
export function createHttpApp({ settings, logger, database, services, rateLimits, extraRouter }) {
    const app = createBaseApp({ settings, logger });
    app.use(json({ limit: MAX_BODY_SIZE, inflate: false }), limitBodyDepth);
    app.get('/health', async (_request, response) => {
        await database.sequelize.authenticate();
        response.json({ status: 'ok' });
    });
    app.use(createApiRouter(services, rateLimits));
    if (extraRouter) {
        app.use(extraRouter);
    }
    if (settings.webDirectory) {
        app.use(createWebAppRouter(settings.webDirectory, logger));
    }
    app.use((_request, _response, next) => next(new AppError('not_found', { message: 'No such route.' })));
    return app.use(createErrorHandler(logger));
}

/** Answers 503 to everything, so that a load balancer sends traffic to the active server. */
export function createStandbyApp({ settings, logger }) {
    return createBaseApp({ settings, logger: logger.child({}, { level: 'silent' }) })
        .use((_request, _response, next) => next(new AppError('unavailable')))
        .use(createErrorHandler(logger));
}
