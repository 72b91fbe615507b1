-- +goose Up
CREATE TABLE reviews (
    id               uuid PRIMARY KEY,
    author_id        uuid NOT NULL REFERENCES users ON DELETE CASCADE,
    target_type      text NOT NULL CHECK (target_type IN ('university', 'professor', 'course')),
    target_id        uuid NOT NULL,
    scores           jsonb NOT NULL,
    text             text NOT NULL,
    course_id        uuid REFERENCES courses ON DELETE SET NULL,
    term             text,
    grade            text,
    would_take_again boolean,
    tags             text[] NOT NULL DEFAULT '{}',
    is_verified      boolean NOT NULL DEFAULT false,
    status           text NOT NULL CHECK (status IN ('visible', 'hidden')),
    created_at       timestamptz NOT NULL,
    updated_at       timestamptz NOT NULL,
    CONSTRAINT reviews_one_per_target UNIQUE (author_id, target_id)
);
