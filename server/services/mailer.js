import { createTransport } from 'nodemailer';

const SMTP_TIMEOUT_MS = 8000;

/** Sends plain text only, so that nothing a user typed can become markup. */
export function createMailer({ smtpUrl, mailFrom }) {
    const url = new URL(smtpUrl);
    for (const option of ['connectionTimeout', 'greetingTimeout', 'socketTimeout']) {
        url.searchParams.set(option, url.searchParams.get(option) ?? SMTP_TIMEOUT_MS);
    }
    const transport = createTransport(url.href, { from: mailFrom });

    async function sendMail({ to, subject, paragraphs }) {
        const text = [...paragraphs, 'Lanai, your pool and spa panel'].join('\n\n');
        await transport.sendMail({ to: { address: to }, subject, text });
    }

    return { sendMail };
}
