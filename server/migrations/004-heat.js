export default `
CREATE TABLE heat_schedules (
    id uuid PRIMARY KEY,
    account_id uuid NOT NULL REFERENCES accounts ON DELETE CASCADE,
    controller_id uuid NOT NULL REFERENCES controllers ON DELETE CASCADE,
    body_id uuid NOT NULL REFERENCES bodies ON DELETE CASCADE,
    target_temp double precision NOT NULL,
    ready_by text NOT NULL,
    days integer[] NOT NULL CHECK (cardinality(days) > 0),
    keep_warm_minutes integer NOT NULL,
    enabled boolean NOT NULL,
    failed boolean NOT NULL,
    active_since timestamptz NOT NULL,
    skipped_ready_at timestamptz,
    show_on_lock boolean NOT NULL,
    lock_order integer NOT NULL,
    created_at timestamptz NOT NULL
);
CREATE INDEX ON heat_schedules (account_id);
CREATE INDEX ON heat_schedules (controller_id);
CREATE INDEX ON heat_schedules (body_id);

CREATE TABLE heat_occurrences (
    schedule_id uuid NOT NULL REFERENCES heat_schedules ON DELETE CASCADE,
    ready_at timestamptz NOT NULL,
    controller_id uuid NOT NULL REFERENCES controllers ON DELETE CASCADE,
    outcome text NOT NULL,
    PRIMARY KEY (schedule_id, ready_at)
);
CREATE INDEX ON heat_occurrences (controller_id);

CREATE TABLE heat_runs (
    id uuid PRIMARY KEY,
    controller_id uuid NOT NULL REFERENCES controllers ON DELETE CASCADE,
    body_id uuid NOT NULL UNIQUE REFERENCES bodies ON DELETE CASCADE,
    state json NOT NULL
);
CREATE INDEX ON heat_runs (controller_id);

CREATE TABLE heat_histories (
    controller_id uuid PRIMARY KEY REFERENCES controllers ON DELETE CASCADE,
    history json NOT NULL
);

CREATE TABLE temperature_samples (
    controller_id uuid NOT NULL REFERENCES controllers ON DELETE CASCADE,
    at timestamptz NOT NULL,
    temps jsonb NOT NULL,
    heating jsonb NOT NULL,
    PRIMARY KEY (controller_id, at)
);
CREATE INDEX ON temperature_samples (at);
`;
