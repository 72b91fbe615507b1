-- +goose Up
CREATE TABLE users (
    id                    uuid PRIMARY KEY,
    email                 text NOT NULL UNIQUE,
    google_subject        text UNIQUE,
    display_name          text NOT NULL DEFAULT '',
    university_id         uuid,
    role                  text NOT NULL DEFAULT 'student' CHECK (role IN ('student', 'moderator')),
    status                text NOT NULL DEFAULT 'active' CHECK (status IN ('active', 'suspended')),
    gpa_scale             text NOT NULL DEFAULT '4.0',
    timezone              text NOT NULL DEFAULT 'UTC',
    timezone_changed_at   timestamptz,
    has_assistant_consent boolean NOT NULL DEFAULT false,
    has_notifications     boolean NOT NULL DEFAULT true,
    push_token            text,
    push_platform         text,
    deletion_requested_at timestamptz,
    created_at            timestamptz NOT NULL DEFAULT now()
);
CREATE INDEX users_university ON users (university_id);
CREATE INDEX users_deletion_requested ON users (deletion_requested_at) WHERE deletion_requested_at IS NOT NULL;
CREATE INDEX users_push_token ON users USING hash (push_token) WHERE push_token IS NOT NULL;

CREATE TABLE sessions (
    id         uuid PRIMARY KEY,
    user_id    uuid NOT NULL REFERENCES users ON DELETE CASCADE,
    expires_at timestamptz NOT NULL
);
CREATE INDEX sessions_user ON sessions (user_id);

CREATE TABLE sign_in_codes (
    email             text PRIMARY KEY,
    code_hash         text NOT NULL,
    attempt_count     integer NOT NULL,
    sent_at           timestamptz NOT NULL,
    send_count        integer NOT NULL,
    window_started_at timestamptz NOT NULL
);

CREATE TABLE blocks (
    blocker_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
    blocked_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
    created_at timestamptz NOT NULL DEFAULT now(),
    PRIMARY KEY (blocker_id, blocked_id),
    CHECK (blocker_id <> blocked_id)
);
CREATE INDEX blocks_blocked ON blocks (blocked_id);
