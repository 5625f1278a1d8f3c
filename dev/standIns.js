import { Router } from 'express';
import { createLocalPush } from './localPush.js';
import { createLocalStore } from './localStore.js';
import { startMailCatcher } from './mailCatcher.js';
import { LOOPBACK_HOST } from './simulators/simulatorHost.js';

/** Starts the far ends that development and tests share. Returns them with the server `settings` and `handedIn`. */
export async function startStandIns() {
    const mail = await startMailCatcher();
    const store = createLocalStore();
    const push = createLocalPush();
    const extraRouter = Router().use('/dev/store', store.router).use('/dev/push', push.router);
    return {
        mail,
        store,
        push,
        settings: {
            secretKey: 'development-only-secret-key-0123456789',
            smtpUrl: mail.url,
            mailFrom: 'Lanai <lanai@lanai.test>',
            host: LOOPBACK_HOST,
            port: 0,
            controllerNetworks: [`${LOOPBACK_HOST}/32`],
            trustedProxyCount: 0,
            logLevel: process.env.LOG_LEVEL ?? 'error',
        },
        handedIn: { verifyReceipt: store.verifyReceipt, sendPush: push.sendPush, extraRouter },
    };
}
