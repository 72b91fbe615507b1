-- +goose Up
CREATE TABLE assistant_turns (
    id         uuid PRIMARY KEY,
    user_id    uuid NOT NULL REFERENCES users ON DELETE CASCADE,
    -- The order of the conversation; a question and its reply can have the same created_at.
    sequence   bigint GENERATED ALWAYS AS IDENTITY,
    role       text NOT NULL CHECK (role IN ('user', 'assistant')),
    text       text NOT NULL,
    created_at timestamptz NOT NULL
);
CREATE INDEX assistant_turns_history ON assistant_turns (user_id, sequence);

-- The latest day on which the user asked a question.
CREATE TABLE assistant_usages (
    user_id        uuid PRIMARY KEY REFERENCES users ON DELETE CASCADE,
    date           date NOT NULL,
    -- The midnight after date, in the time zone that the user had at the day's first question.
    ends_at        timestamptz NOT NULL,
    question_count integer NOT NULL
);

-- A model call in progress. It holds one question of the day's limit until it ends or expires.
CREATE TABLE assistant_reservations (
    reply_id   uuid PRIMARY KEY,
    user_id    uuid NOT NULL REFERENCES users ON DELETE CASCADE,
    date       date NOT NULL,
    expires_at timestamptz NOT NULL
);
CREATE INDEX assistant_reservations_user ON assistant_reservations (user_id);
