import { Router } from 'express';
import { AppError } from '../../common/AppError.js';
import { createRateLimiter } from '../services/rateLimits.js';
import { PUBLIC } from './access.js';
import { accountRoutes } from './accountRoutes.js';
import { activityRoutes } from './activityRoutes.js';
import { authRoutes } from './authRoutes.js';
import { controllerRoutes } from './controllerRoutes.js';
import { idField, parseInput } from './fields.js';
import { guestRoutes } from './guestRoutes.js';
import { heatRoutes } from './heatRoutes.js';
import { kioskRoutes } from './kioskRoutes.js';
import { lockScreenRoutes } from './lockScreenRoutes.js';
import { sceneRoutes } from './sceneRoutes.js';

/**
 * Keyed by method and path. Each route has `tokenKinds` and `handle(services, { principal, id, query, body })`, and
 * optionally `status`, `allowsLapsed`, and zod schemas in `query` and `body`.
 */
export const ROUTES = {
    ...authRoutes,
    ...accountRoutes,
    ...controllerRoutes,
    ...kioskRoutes,
    ...sceneRoutes,
    ...guestRoutes,
    ...lockScreenRoutes,
    ...activityRoutes,
    ...heatRoutes,
};

function parsePathId(text) {
    const parsed = idField.optional().safeParse(text);
    if (!parsed.success) {
        throw new AppError('not_found');
    }
    return parsed.data;
}

export function createApiRouter(services, rateLimits) {
    const ipLimiter = createRateLimiter(rateLimits.authRequestsPerIp);
    const deviceLimiter = createRateLimiter(rateLimits.requestsPerDevice);

    async function authorizeRequest(request, { tokenKinds, allowsLapsed }) {
        if (tokenKinds === PUBLIC) {
            await ipLimiter.consume(request.ip);
            return null;
        }
        const token = /^Bearer (\S+)$/i.exec(request.get('authorization'))?.[1];
        const principal = await services.tokens.authenticateToken(token);
        await deviceLimiter.consume(principal.kioskId ?? principal.tokenId);
        if (!tokenKinds.includes(principal.kind)) {
            throw new AppError('forbidden');
        }
        if (principal.kioskId && !allowsLapsed && !services.entitlements.getEntitlement(principal).subscriptionActive) {
            throw new AppError('subscription_required');
        }
        if (request.method !== 'GET') {
            await services.tokens.restartIdleTime(principal);
        }
        return principal;
    }

    const router = Router();
    for (const [routeName, route] of Object.entries(ROUTES)) {
        const [method, path] = routeName.split(' ');
        router[method.toLowerCase()](path, async (request, response) => {
            const result = await route.handle(services, {
                principal: await authorizeRequest(request, route),
                id: parsePathId(request.params.id),
                query: route.query && parseInput(route.query, request.query),
                body: route.body && parseInput(route.body, request.body ?? {}),
            });
            response
                .set('Cache-Control', 'no-store')
                .status(route.status ?? 200)
                .json(result ?? {});
        });
    }
    return router;
}
