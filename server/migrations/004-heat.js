export default `
CREATE TABLE heat_schedules (
    id uuid PRIMARY KEY,
    account_id uuid NOT NULL REFERENCES accounts ON DELETE CASCADE,
    controller_id uuid NOT NULL REFERENCES controllers ON DELETE CASCADE,
    body_id uuid NOT NULL REFERENCES bodies ON DELETE CASCADE,
    target_temp double precision NOT NULL,
    show_on_lock boolean NOT NULL,
    lock_order integer NOT NULL
);
CREATE INDEX ON heat_schedules (account_id);
CREATE INDEX ON heat_schedules (controller_id);
`;
