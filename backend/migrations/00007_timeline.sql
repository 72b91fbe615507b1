-- +goose Up
CREATE TABLE posts (
    id             uuid PRIMARY KEY,
    author_id      uuid NOT NULL REFERENCES users ON DELETE CASCADE,
    university_id  uuid NOT NULL REFERENCES universities,
    type           text NOT NULL CHECK (type IN ('update', 'resource', 'poll')),
    text           text NOT NULL,
    link           text,
    image_urls     text[] NOT NULL DEFAULT '{}',
    status         text NOT NULL CHECK (status IN ('visible', 'hidden')),
    created_at     timestamptz NOT NULL
);

CREATE TABLE comments (
    id         uuid PRIMARY KEY,
    post_id    uuid NOT NULL REFERENCES posts ON DELETE CASCADE,
    author_id  uuid NOT NULL REFERENCES users ON DELETE CASCADE,
    text       text NOT NULL,
    status     text NOT NULL CHECK (status IN ('visible', 'hidden')),
    created_at timestamptz NOT NULL
);
