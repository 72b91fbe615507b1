-- +goose Up
CREATE TABLE listings (
    id            uuid PRIMARY KEY,
    seller_id     uuid NOT NULL REFERENCES users ON DELETE CASCADE,
    university_id uuid NOT NULL REFERENCES universities,
    title         text NOT NULL,
    description   text NOT NULL DEFAULT '',
    condition     text NOT NULL CHECK (condition IN ('new', 'like_new', 'good', 'fair')),
    price         numeric(8, 3) NOT NULL CHECK (price BETWEEN 0 AND 10000),
    currency      text NOT NULL,
    photo_urls    text[] NOT NULL DEFAULT '{}',
    -- Moderation sets is_hidden, so that a restored listing keeps its sale status.
    status        text NOT NULL CHECK (status IN ('active', 'reserved', 'sold')),
    is_hidden     boolean NOT NULL DEFAULT false,
    created_at    timestamptz NOT NULL,
    updated_at    timestamptz NOT NULL
);
