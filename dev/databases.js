import pg from 'pg';
import { SettingsError } from '../server/settings.js';

const SERVER_URL = process.env.DATABASE_URL ?? 'postgres://postgres:postgres@127.0.0.1:5432/';
const DUPLICATE_DATABASE = '42P04';

function getDatabaseUrl(databaseName) {
    const url = new URL(SERVER_URL);
    url.pathname = `/${databaseName}`;
    return url.href;
}

export async function runQuery(databaseName, statement, values) {
    const client = new pg.Client({ connectionString: getDatabaseUrl(databaseName), connectionTimeoutMillis: 10_000 });
    try {
        await client.connect();
    } catch (error) {
        const { host } = new URL(SERVER_URL);
        throw new SettingsError(
            `PostgreSQL is not usable at ${host} (${error.message || error.code}): start it, or set DATABASE_URL to postgres://USER:PASSWORD@HOST:PORT/ for a user who may create databases.`,
        );
    }
    try {
        return await client.query(statement, values);
    } finally {
        await client.end();
    }
}

/** Creates the database unless it exists, and returns its address. */
export async function ensureDatabase(databaseName) {
    try {
        await runQuery(
            'postgres',
            `CREATE DATABASE ${pg.escapeIdentifier(databaseName)} ENCODING 'UTF8' TEMPLATE template0`,
        );
    } catch (error) {
        if (error.code !== DUPLICATE_DATABASE) {
            throw error;
        }
    }
    return getDatabaseUrl(databaseName);
}

export function dropDatabase(databaseName) {
    return runQuery('postgres', `DROP DATABASE IF EXISTS ${pg.escapeIdentifier(databaseName)} WITH (FORCE)`);
}
