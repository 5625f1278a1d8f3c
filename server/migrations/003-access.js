export default `
CREATE TABLE kiosk_devices (
    id uuid PRIMARY KEY,
    account_id uuid NOT NULL REFERENCES accounts ON DELETE CASCADE,
    controller_id uuid NOT NULL REFERENCES controllers ON DELETE CASCADE,
    home_controller_id uuid REFERENCES controllers ON DELETE SET NULL,
    name text NOT NULL,
    owner_pin_hash text NOT NULL,
    temp_unit text NOT NULL,
    auto_lock_minutes integer NOT NULL,
    dim_enabled boolean NOT NULL,
    dim_start_hour integer NOT NULL,
    dim_end_hour integer NOT NULL,
    failed_attempts integer NOT NULL,
    last_failure_at timestamptz,
    locked_until timestamptz,
    recent_lockout_times jsonb NOT NULL,
    last_seen_at timestamptz NOT NULL,
    created_at timestamptz NOT NULL
);
CREATE INDEX ON kiosk_devices (account_id);
CREATE INDEX ON kiosk_devices (controller_id);
CREATE INDEX ON kiosk_devices (home_controller_id);

CREATE TABLE guests (
    id uuid PRIMARY KEY,
    account_id uuid NOT NULL REFERENCES accounts ON DELETE CASCADE,
    name text NOT NULL,
    role text NOT NULL,
    pin_hash text NOT NULL,
    starts_at date,
    expires_at date,
    revoked boolean NOT NULL,
    last_used_at timestamptz,
    created_at timestamptz NOT NULL,
    UNIQUE (account_id, pin_hash)
);

CREATE TABLE issued_pins (
    account_id uuid NOT NULL REFERENCES accounts ON DELETE CASCADE,
    pin_hash text NOT NULL,
    PRIMARY KEY (account_id, pin_hash)
);

CREATE TABLE tokens (
    id uuid PRIMARY KEY,
    token_hash text NOT NULL UNIQUE,
    kind text NOT NULL,
    account_id uuid NOT NULL REFERENCES accounts ON DELETE CASCADE,
    kiosk_id uuid REFERENCES kiosk_devices ON DELETE CASCADE,
    guest_id uuid REFERENCES guests ON DELETE CASCADE,
    idle_expires_at timestamptz,
    access_ends_at timestamptz
);
CREATE INDEX ON tokens (account_id);
CREATE INDEX ON tokens (kiosk_id);
CREATE INDEX ON tokens (guest_id);
CREATE INDEX ON tokens (idle_expires_at);
CREATE INDEX ON tokens (access_ends_at);

CREATE TABLE push_registrations (
    device_token_id uuid PRIMARY KEY REFERENCES tokens ON DELETE CASCADE,
    account_id uuid NOT NULL REFERENCES accounts ON DELETE CASCADE,
    token text NOT NULL,
    platform text NOT NULL
);
CREATE INDEX ON push_registrations (account_id);
CREATE INDEX ON push_registrations USING hash (token);

CREATE TABLE command_logs (
    id bigserial PRIMARY KEY,
    account_id uuid NOT NULL,
    controller_id uuid NOT NULL REFERENCES controllers ON DELETE CASCADE,
    actor text,
    source text NOT NULL,
    device_id uuid,
    device_name text,
    guest_id uuid,
    guest_name text,
    action text NOT NULL,
    detail json NOT NULL,
    affects_heat boolean NOT NULL,
    result text,
    at timestamptz NOT NULL
);
CREATE INDEX ON command_logs (account_id, id);
CREATE INDEX ON command_logs (controller_id, id);
CREATE INDEX ON command_logs (at);
CREATE INDEX ON command_logs (id) WHERE result IS NULL;
`;
