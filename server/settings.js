import path from 'node:path';
import ipaddr from 'ipaddr.js';
import { z } from 'zod';

const MIN_SECRET_KEY_LENGTH = 32;

export class SettingsError extends Error {}

const SETTINGS = {
    databaseUrl: {
        variable: 'DATABASE_URL',
        schema: z
            .string()
            .regex(/^postgres(ql)?:\/\//)
            .refine(URL.canParse),
        expected: 'a PostgreSQL address such as postgres://user:password@host:5432/lanai',
    },
    secretKey: {
        variable: 'SECRET_KEY',
        schema: z.string().min(MIN_SECRET_KEY_LENGTH),
        expected: `${MIN_SECRET_KEY_LENGTH} random characters or more`,
    },
    smtpUrl: {
        variable: 'SMTP_URL',
        schema: z.url({ protocol: /^smtps?$/ }),
        expected: 'an SMTP address such as smtps://user:password@host:465',
    },
    mailFrom: {
        variable: 'MAIL_FROM',
        schema: z.string().regex(/^.+@.+$/),
        expected: 'a sender such as "Lanai <lanai@example.com>"',
    },
    host: { variable: 'HOST', schema: z.string().default('0.0.0.0'), expected: 'a local address' },
    port: {
        variable: 'PORT',
        schema: z.coerce.number().int().min(0).max(65535).default(4000),
        expected: 'a port number',
    },
    controllerNetworks: {
        variable: 'CONTROLLER_NETWORKS',
        schema: z
            .string()
            .default('')
            .transform((text) => text.split(/[\s,]+/).filter(Boolean))
            .transform((ranges) => ranges.map((range) => (range.includes('/') ? range : `${range}/32`)))
            .refine((ranges) => ranges.every((range) => ipaddr.IPv4.isValidCIDRFourPartDecimal(range))),
        expected: 'comma-separated IPv4 ranges such as 192.168.1.0/24',
    },
    trustedProxyCount: {
        variable: 'TRUSTED_PROXY_COUNT',
        schema: z.coerce.number().int().min(0).default(0),
        expected: 'the number of reverse proxies in front of the server',
    },
    logLevel: {
        variable: 'LOG_LEVEL',
        schema: z.enum(['silent', 'error', 'warn', 'info', 'debug']).default('info'),
        expected: 'silent, error, warn, info or debug',
    },
    webDirectory: {
        variable: 'WEB_DIRECTORY',
        schema: z.string().default(path.resolve(import.meta.dirname, '../dist/web')),
        expected: 'the directory of the web build',
    },
};

/** Reads the settings called `names` from `environment`. Throws a SettingsError that names the first bad variable. */
export function readSettings(environment, names = Object.keys(SETTINGS)) {
    const entries = names.map((name) => {
        const { variable, schema, expected } = SETTINGS[name];
        const text = environment[variable]?.trim() || undefined;
        const parsed = schema.safeParse(text);
        if (!parsed.success) {
            throw new SettingsError(`${variable} is ${text ? 'invalid' : 'missing'}: set it to ${expected}.`);
        }
        return [name, parsed.data];
    });
    return Object.fromEntries(entries);
}
