-- +goose Up
-- One row per item that was ever reported. The generated columns are the foreign keys of the
-- polymorphic target: deleting the item or its owner deletes the case and its reports. A review
-- has no such key, because a rewritten review takes the ID of the deleted one and keeps its case.
CREATE TABLE moderation_cases (
    target_id   uuid PRIMARY KEY,
    target_type text NOT NULL
        CHECK (target_type IN ('review', 'post', 'comment', 'listing', 'message', 'user', 'assistant_turn')),
    owner_id    uuid NOT NULL REFERENCES users ON DELETE CASCADE,
    -- NULL once a moderator has decided.
    queued_at   timestamptz,
    post_id     uuid GENERATED ALWAYS AS (CASE target_type WHEN 'post' THEN target_id END) STORED
        REFERENCES posts ON DELETE CASCADE,
    comment_id  uuid GENERATED ALWAYS AS (CASE target_type WHEN 'comment' THEN target_id END) STORED
        REFERENCES comments ON DELETE CASCADE,
    listing_id  uuid GENERATED ALWAYS AS (CASE target_type WHEN 'listing' THEN target_id END) STORED
        REFERENCES listings ON DELETE CASCADE,
    message_id  uuid GENERATED ALWAYS AS (CASE target_type WHEN 'message' THEN target_id END) STORED
        REFERENCES messages ON DELETE CASCADE,
    turn_id     uuid GENERATED ALWAYS AS (CASE target_type WHEN 'assistant_turn' THEN target_id END) STORED
        REFERENCES assistant_turns ON DELETE CASCADE
);
CREATE INDEX moderation_cases_queue ON moderation_cases (queued_at, target_id) WHERE queued_at IS NOT NULL;
CREATE INDEX moderation_cases_owner ON moderation_cases (owner_id);
CREATE INDEX moderation_cases_post ON moderation_cases (post_id) WHERE post_id IS NOT NULL;
CREATE INDEX moderation_cases_comment ON moderation_cases (comment_id) WHERE comment_id IS NOT NULL;
CREATE INDEX moderation_cases_listing ON moderation_cases (listing_id) WHERE listing_id IS NOT NULL;
CREATE INDEX moderation_cases_message ON moderation_cases (message_id) WHERE message_id IS NOT NULL;
CREATE INDEX moderation_cases_turn ON moderation_cases (turn_id) WHERE turn_id IS NOT NULL;

-- The log. It stores no user text, outlives a deleted item, and goes with the item's owner.
CREATE TABLE decisions (
    id              uuid PRIMARY KEY,
    sequence        bigint GENERATED ALWAYS AS IDENTITY UNIQUE,
    action          text NOT NULL,
    target_type     text NOT NULL,
    target_id       uuid NOT NULL,
    -- NULL for a catalog entry.
    owner_id        uuid REFERENCES users ON DELETE CASCADE,
    -- NULL for an automatic decision, and after the moderator's account is deleted.
    moderator_id    uuid REFERENCES users ON DELETE SET NULL,
    is_automatic    boolean NOT NULL,
    -- A decision supersedes the previous one with the same subject_id and topic.
    subject_id      uuid NOT NULL,
    topic           text NOT NULL CHECK (topic IN ('status', 'suspension', 'fields')),
    is_current      boolean NOT NULL,
    merged_into_id  uuid,
    -- The old and new catalog values of a 'correct' decision.
    changes         jsonb,
    created_at      timestamptz NOT NULL
);
CREATE UNIQUE INDEX decisions_current ON decisions (subject_id, topic) WHERE is_current;
CREATE INDEX decisions_suspensions ON decisions (sequence) WHERE is_current AND action = 'suspend';
CREATE INDEX decisions_owner ON decisions (owner_id) WHERE owner_id IS NOT NULL;
CREATE INDEX decisions_moderator ON decisions (moderator_id) WHERE moderator_id IS NOT NULL;

CREATE TABLE reports (
    id           uuid PRIMARY KEY,
    target_id    uuid NOT NULL REFERENCES moderation_cases ON DELETE CASCADE,
    reporter_id  uuid NOT NULL REFERENCES users ON DELETE CASCADE,
    reason       text NOT NULL CHECK (reason IN ('spam', 'abuse', 'false_info', 'other')),
    note         text NOT NULL,
    -- Identifies the reported version of the item. The row is replaced when a later version is reported.
    content_hash text NOT NULL,
    -- The decision that resolved the report, or NULL while it is open.
    decision_id  uuid REFERENCES decisions ON DELETE CASCADE,
    status       text NOT NULL GENERATED ALWAYS AS (CASE WHEN decision_id IS NULL THEN 'open' ELSE 'resolved' END) STORED,
    created_at   timestamptz NOT NULL,
    UNIQUE (target_id, reporter_id)
);
CREATE INDEX reports_open ON reports (target_id) WHERE status = 'open';
CREATE INDEX reports_reporter ON reports (reporter_id);
CREATE INDEX reports_decision ON reports (decision_id) WHERE decision_id IS NOT NULL;

CREATE INDEX blocks_newest ON blocks (blocker_id, created_at, blocked_id);

-- Editing or rewriting a hidden item does not unhide it, so it returns to the queue for a decision.
-- The trigger's arguments are the target type and the name of the owner column.
-- +goose StatementBegin
CREATE FUNCTION queue_hidden_item() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
    INSERT INTO moderation_cases (target_id, target_type, owner_id, queued_at)
    VALUES (NEW.id, TG_ARGV[0], (to_jsonb(NEW) ->> TG_ARGV[1])::uuid, NEW.updated_at)
    ON CONFLICT (target_id) DO UPDATE SET queued_at = coalesce(moderation_cases.queued_at, excluded.queued_at);
    RETURN NULL;
END $$;
-- +goose StatementEnd

CREATE TRIGGER reviews_queue_rewritten AFTER INSERT ON reviews
    FOR EACH ROW WHEN (NEW.status = 'hidden')
    EXECUTE FUNCTION queue_hidden_item('review', 'author_id');
CREATE TRIGGER reviews_queue_edited AFTER UPDATE OF text ON reviews
    FOR EACH ROW WHEN (NEW.status = 'hidden' AND NEW.text <> OLD.text)
    EXECUTE FUNCTION queue_hidden_item('review', 'author_id');
CREATE TRIGGER listings_queue_edited
    AFTER UPDATE OF title, author, isbn, course_code, description, condition, price, currency, photo_urls ON listings
    FOR EACH ROW WHEN (NEW.is_hidden AND
        (NEW.title, NEW.author, NEW.isbn, NEW.course_code, NEW.description, NEW.condition, NEW.price, NEW.currency, NEW.photo_urls) <>
        (OLD.title, OLD.author, OLD.isbn, OLD.course_code, OLD.description, OLD.condition, OLD.price, OLD.currency, OLD.photo_urls))
    EXECUTE FUNCTION queue_hidden_item('listing', 'seller_id');
