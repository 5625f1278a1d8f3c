import { simpleParser } from 'mailparser';
import { SMTPServer } from 'smtp-server';
import { listenOnLoopback, LOOPBACK_HOST } from './simulators/simulatorHost.js';

/** An SMTP server on loopback that keeps what it receives in `messages`, oldest first. */
export async function startMailCatcher() {
    const messages = [];
    const faults = { refuseConnections: false };

    async function storeMessage(stream, { envelope }) {
        const { subject, text } = await simpleParser(stream);
        messages.push({ to: envelope.rcptTo.map(({ address }) => address).join(), subject, text, at: new Date() });
    }

    const smtpServer = new SMTPServer({
        authOptional: true,
        disableReverseLookup: true,
        disabledCommands: ['STARTTLS'],
        onConnect: (_session, callback) => callback(faults.refuseConnections ? new Error('Service unavailable') : null),
        onData: (stream, session, callback) => storeMessage(stream, session).then(callback, callback),
    });
    // A sender that is killed mid-message resets its connection.
    smtpServer.on('error', () => {});
    const listener = await listenOnLoopback(smtpServer.server, 0);

    function getMessages(email) {
        return messages.filter(({ to }) => to === email);
    }

    function getLatestCode(email) {
        return getMessages(email)
            .at(-1)
            ?.text.match(/\b\d{6}\b/)?.[0];
    }

    return {
        url: `smtp://${LOOPBACK_HOST}:${listener.port}`,
        messages,
        faults,
        getMessages,
        getLatestCode,
        stop: listener.close,
    };
}
