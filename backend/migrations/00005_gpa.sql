-- +goose Up
-- A record is always read and merged whole, so it is one document. The scale is users.gpa_scale.
CREATE TABLE gpa_records (
    user_id  uuid PRIMARY KEY REFERENCES users ON DELETE CASCADE,
    -- The number of operations processed so far.
    revision bigint NOT NULL,
    terms    jsonb NOT NULL,
    starting jsonb,
    target   jsonb
);

-- The outcome of each recent operation, so that a replay changes nothing and gets the same answer.
CREATE TABLE gpa_operations (
    user_id        uuid NOT NULL REFERENCES users ON DELETE CASCADE,
    id             uuid NOT NULL,
    revision       bigint NOT NULL,
    rejection_code text,
    PRIMARY KEY (user_id, id)
);
CREATE INDEX gpa_operations_age ON gpa_operations (user_id, revision);
