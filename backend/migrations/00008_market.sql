-- +goose Up
CREATE TABLE listings (
    id              uuid PRIMARY KEY,
    seller_id       uuid NOT NULL REFERENCES users ON DELETE CASCADE,
    university_id   uuid NOT NULL REFERENCES universities,
    title           text NOT NULL,
    author          text NOT NULL DEFAULT '',
    -- Without separators, in the form (10 or 13 digits) that the seller entered.
    isbn            text NOT NULL DEFAULT '',
    course_code     text NOT NULL DEFAULT '',
    -- textnorm.FoldCode(course_code), which matches courses.code_key.
    course_code_key text NOT NULL DEFAULT '',
    description     text NOT NULL DEFAULT '',
    condition       text NOT NULL CHECK (condition IN ('new', 'like_new', 'good', 'fair')),
    price           numeric(8, 3) NOT NULL CHECK (price BETWEEN 0 AND 10000),
    currency        text NOT NULL,
    photo_urls      text[] NOT NULL DEFAULT '{}',
    -- Lexemes that the server normalized, so that matching does not depend on the database's locale.
    search_terms    tsvector NOT NULL DEFAULT '',
    -- Moderation sets is_hidden, so that a restored listing keeps its sale status.
    status          text NOT NULL CHECK (status IN ('active', 'reserved', 'sold')),
    is_hidden       boolean NOT NULL DEFAULT false,
    sold_at         timestamptz,
    created_at      timestamptz NOT NULL,
    -- The last edit of the content; a change of status leaves it.
    updated_at      timestamptz NOT NULL
);
CREATE INDEX listings_newest ON listings (created_at, id);
CREATE INDEX listings_university ON listings (university_id, created_at, id);
CREATE INDEX listings_seller ON listings (seller_id, created_at, id);
CREATE INDEX listings_currency ON listings (currency, created_at, id);
CREATE INDEX listings_course ON listings (university_id, course_code_key, created_at, id) WHERE course_code_key <> '';
-- Without fastupdate, a search never scans a pending list.
CREATE INDEX listings_search ON listings USING gin (search_terms) WITH (fastupdate = off);

-- Maintained by the trigger on sales.
CREATE TABLE seller_stats (
    seller_id    uuid PRIMARY KEY REFERENCES users ON DELETE CASCADE,
    sale_count   integer NOT NULL DEFAULT 0,
    rating_count integer NOT NULL DEFAULT 0,
    rating_sum   integer NOT NULL DEFAULT 0,
    rating       numeric GENERATED ALWAYS AS (round(rating_sum::numeric / nullif(rating_count, 0), 1)) STORED
);
