-- +goose Up
CREATE TABLE universities (
    id              uuid PRIMARY KEY,
    name            text NOT NULL,
    name_ar         text NOT NULL DEFAULT '',
    aliases         text[] NOT NULL DEFAULT '{}',
    city            text NOT NULL DEFAULT '',
    country_code    text NOT NULL CHECK (length(country_code) = 2),
    lat             double precision,
    lng             double precision,
    domains         text[] NOT NULL DEFAULT '{}',
    website         text NOT NULL DEFAULT '',
    -- The source_id column of the file that the row was imported from.
    source_id       text NOT NULL DEFAULT '',
    status          text NOT NULL CHECK (status IN ('pending', 'approved', 'rejected')),
    suggested_by_id uuid REFERENCES users ON DELETE SET NULL,
    created_at      timestamptz NOT NULL DEFAULT now()
);
CREATE INDEX universities_suggester ON universities (suggested_by_id) WHERE suggested_by_id IS NOT NULL;
CREATE INDEX universities_pending ON universities (created_at, id) WHERE status = 'pending';
ALTER TABLE users ADD FOREIGN KEY (university_id) REFERENCES universities ON DELETE SET NULL;

CREATE TABLE professors (
    id              uuid PRIMARY KEY,
    university_id   uuid NOT NULL REFERENCES universities ON DELETE CASCADE,
    name            text NOT NULL,
    name_ar         text NOT NULL DEFAULT '',
    aliases         text[] NOT NULL DEFAULT '{}',
    department      text NOT NULL DEFAULT '',
    status          text NOT NULL CHECK (status IN ('pending', 'approved', 'rejected', 'merged')),
    merged_into_id  uuid REFERENCES professors ON DELETE CASCADE,
    suggested_by_id uuid REFERENCES users ON DELETE SET NULL,
    created_at      timestamptz NOT NULL DEFAULT now()
);
CREATE INDEX professors_university ON professors (university_id);
CREATE INDEX professors_merged_into ON professors (merged_into_id) WHERE merged_into_id IS NOT NULL;
CREATE INDEX professors_suggester ON professors (suggested_by_id) WHERE suggested_by_id IS NOT NULL;
CREATE INDEX professors_pending ON professors (created_at, id) WHERE status = 'pending';

CREATE TABLE courses (
    id              uuid PRIMARY KEY,
    university_id   uuid NOT NULL REFERENCES universities ON DELETE CASCADE,
    code            text NOT NULL,
    -- textnorm.FoldCode(code): equal for every spacing, case and digit script.
    code_key        text NOT NULL,
    title           text NOT NULL,
    aliases         text[] NOT NULL DEFAULT '{}',
    status          text NOT NULL CHECK (status IN ('pending', 'approved', 'rejected', 'merged')),
    merged_into_id  uuid REFERENCES courses ON DELETE CASCADE,
    suggested_by_id uuid REFERENCES users ON DELETE SET NULL,
    created_at      timestamptz NOT NULL DEFAULT now()
);
CREATE INDEX courses_university ON courses (university_id, code_key);
CREATE UNIQUE INDEX courses_approved_code ON courses (university_id, code_key) WHERE status = 'approved';
CREATE INDEX courses_merged_into ON courses (merged_into_id) WHERE merged_into_id IS NOT NULL;
CREATE INDEX courses_suggester ON courses (suggested_by_id) WHERE suggested_by_id IS NOT NULL;
CREATE INDEX courses_pending ON courses (created_at, id) WHERE status = 'pending';

CREATE TABLE corrections (
    id          uuid PRIMARY KEY,
    author_id   uuid NOT NULL REFERENCES users ON DELETE CASCADE,
    target_type text NOT NULL CHECK (target_type IN ('university', 'professor', 'course')),
    target_id   uuid NOT NULL,
    -- An EntryChanges object of the API.
    changes     jsonb NOT NULL,
    note        text NOT NULL DEFAULT '',
    status      text NOT NULL CHECK (status IN ('open', 'applied', 'rejected')),
    created_at  timestamptz NOT NULL
);
CREATE INDEX corrections_author ON corrections (author_id);
CREATE INDEX corrections_open ON corrections (created_at, id) WHERE status = 'open';
CREATE INDEX corrections_open_target ON corrections (target_id) WHERE status = 'open';
