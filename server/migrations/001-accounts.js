export default `
CREATE TABLE installations (
    id integer PRIMARY KEY CHECK (id = 1),
    key_fingerprint text NOT NULL
);

CREATE TABLE accounts (
    id uuid PRIMARY KEY,
    email text NOT NULL UNIQUE,
    password_hash text NOT NULL,
    subscription_expires_at timestamptz,
    temp_unit text NOT NULL,
    email_alerts boolean NOT NULL,
    push_alerts boolean NOT NULL
);
CREATE INDEX ON accounts (subscription_expires_at);

CREATE TABLE sign_in_codes (
    email text PRIMARY KEY,
    code_hash text NOT NULL,
    attempt_count integer NOT NULL,
    expires_at timestamptz NOT NULL
);

CREATE TABLE purchases (
    id text PRIMARY KEY,
    account_id uuid NOT NULL REFERENCES accounts ON DELETE CASCADE
);
CREATE INDEX ON purchases (account_id);
`;
