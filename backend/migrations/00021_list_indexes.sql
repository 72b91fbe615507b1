-- +goose Up
-- The filter for verified reviews, in each list order.
CREATE INDEX reviews_verified_newest ON reviews (target_id, created_at, id) WHERE status = 'visible' AND is_verified;
CREATE INDEX reviews_verified_helpful ON reviews (target_id, helpful_count, created_at, id) WHERE status = 'visible' AND is_verified;
CREATE INDEX reviews_verified_highest ON reviews (target_id, score_thirds, created_at, id) WHERE status = 'visible' AND is_verified;
CREATE INDEX reviews_verified_lowest ON reviews (target_id, (-score_thirds), created_at, id) WHERE status = 'visible' AND is_verified;

CREATE INDEX reviews_author ON reviews (author_id, created_at, id);
CREATE INDEX listings_currency ON listings (currency, created_at, id);
