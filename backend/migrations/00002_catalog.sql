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
    status          text NOT NULL CHECK (status IN ('pending', 'approved', 'rejected')),
    suggested_by_id uuid REFERENCES users ON DELETE SET NULL,
    created_at      timestamptz NOT NULL DEFAULT now()
);
CREATE INDEX universities_suggester ON universities (suggested_by_id) WHERE suggested_by_id IS NOT NULL;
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
