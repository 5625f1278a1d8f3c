export default `
CREATE TABLE controllers (
    id uuid PRIMARY KEY,
    account_id uuid NOT NULL REFERENCES accounts ON DELETE CASCADE,
    family text NOT NULL,
    name text NOT NULL,
    address text NOT NULL,
    encrypted_password text,
    options jsonb NOT NULL,
    time_zone text NOT NULL,
    direct_endpoint text UNIQUE,
    driver_memory json NOT NULL,
    observed_state json,
    created_at timestamptz NOT NULL
);
CREATE INDEX ON controllers (account_id);

CREATE TABLE bodies (
    id uuid PRIMARY KEY,
    controller_id uuid NOT NULL REFERENCES controllers ON DELETE CASCADE,
    key text NOT NULL,
    UNIQUE (controller_id, key)
);

CREATE TABLE circuits (
    id uuid PRIMARY KEY,
    controller_id uuid NOT NULL REFERENCES controllers ON DELETE CASCADE,
    key text NOT NULL,
    custom_name text,
    hidden boolean,
    show_on_lock boolean NOT NULL,
    lock_order integer NOT NULL,
    UNIQUE (controller_id, key)
);

CREATE TABLE scenes (
    id uuid PRIMARY KEY,
    account_id uuid NOT NULL REFERENCES accounts ON DELETE CASCADE,
    controller_id uuid NOT NULL REFERENCES controllers ON DELETE CASCADE,
    name text NOT NULL,
    name_key text NOT NULL,
    items json NOT NULL,
    show_on_lock boolean NOT NULL,
    lock_order integer NOT NULL,
    created_at timestamptz NOT NULL,
    updated_at timestamptz NOT NULL,
    UNIQUE (controller_id, name_key)
);
CREATE INDEX ON scenes (account_id);

CREATE TABLE alerts (
    id bigserial PRIMARY KEY,
    account_id uuid NOT NULL REFERENCES accounts ON DELETE CASCADE,
    controller_id uuid REFERENCES controllers ON DELETE SET NULL,
    deduplication_key text UNIQUE,
    kind text NOT NULL,
    title text NOT NULL,
    message text NOT NULL,
    read boolean NOT NULL,
    email_pending boolean NOT NULL,
    push_pending boolean NOT NULL,
    at timestamptz NOT NULL
);
CREATE INDEX ON alerts (account_id, id);
CREATE INDEX ON alerts (controller_id);
CREATE INDEX ON alerts (at) WHERE email_pending OR push_pending;
`;
