import { Router } from 'express';

/** Stands in for push delivery: the local PushService collects its messages from `router`. */
export function createLocalPush() {
    const messages = [];
    const collectedMessages = new WeakSet();
    const router = Router();

    router.get('/messages', (request, response) => {
        const newMessages = messages.filter(
            (message) => message.token === request.query.token && !collectedMessages.has(message),
        );
        newMessages.forEach((message) => collectedMessages.add(message));
        response.json(newMessages);
    });

    function sendPush(message) {
        messages.push(message);
    }

    return { messages, router, sendPush };
}
