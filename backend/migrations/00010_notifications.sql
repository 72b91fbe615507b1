-- +goose Up
-- A notification holds references only. Names and excerpts are joined when it is read, and the
-- generated foreign keys delete it with its subject.
CREATE TABLE notifications (
    id            uuid PRIMARY KEY,
    user_id       uuid NOT NULL REFERENCES users ON DELETE CASCADE,
    kind          text NOT NULL,
    actor_id      uuid REFERENCES users ON DELETE CASCADE,
    -- The subject is the row that the notification is about; the target is the screen that shows it.
    subject_type  text NOT NULL,
    subject_id    uuid NOT NULL,
    target_type   text NOT NULL,
    target_id     uuid NOT NULL,
    is_read       boolean NOT NULL DEFAULT false,
    created_at    timestamptz NOT NULL,
    -- A newer notification replaces an older one of its group, so a chat has one row.
    group_id      uuid GENERATED ALWAYS AS (CASE kind WHEN 'message' THEN target_id ELSE subject_id END) STORED,
    message_id    uuid GENERATED ALWAYS AS (CASE subject_type WHEN 'message' THEN subject_id END) STORED REFERENCES messages ON DELETE CASCADE,
    comment_id    uuid GENERATED ALWAYS AS (CASE subject_type WHEN 'comment' THEN subject_id END) STORED REFERENCES comments ON DELETE CASCADE,
    post_id       uuid GENERATED ALWAYS AS (CASE subject_type WHEN 'post' THEN subject_id END) STORED REFERENCES posts ON DELETE CASCADE,
    listing_id    uuid GENERATED ALWAYS AS (CASE subject_type WHEN 'listing' THEN subject_id END) STORED REFERENCES listings ON DELETE CASCADE,
    review_id     uuid GENERATED ALWAYS AS (CASE subject_type WHEN 'review' THEN subject_id END) STORED REFERENCES reviews ON DELETE CASCADE,
    university_id uuid GENERATED ALWAYS AS (CASE subject_type WHEN 'university' THEN subject_id END) STORED REFERENCES universities ON DELETE CASCADE,
    professor_id  uuid GENERATED ALWAYS AS (CASE subject_type WHEN 'professor' THEN subject_id END) STORED REFERENCES professors ON DELETE CASCADE,
    course_id     uuid GENERATED ALWAYS AS (CASE subject_type WHEN 'course' THEN subject_id END) STORED REFERENCES courses ON DELETE CASCADE,
    UNIQUE (user_id, kind, group_id)
);
CREATE INDEX notifications_newest ON notifications (user_id, created_at DESC, id DESC);
CREATE INDEX notifications_unread ON notifications (user_id, target_id) WHERE NOT is_read;
CREATE INDEX notifications_age ON notifications (created_at);
CREATE INDEX notifications_actor ON notifications (actor_id) WHERE actor_id IS NOT NULL;
CREATE INDEX notifications_message ON notifications (message_id) WHERE message_id IS NOT NULL;
CREATE INDEX notifications_comment ON notifications (comment_id) WHERE comment_id IS NOT NULL;
CREATE INDEX notifications_post ON notifications (post_id) WHERE post_id IS NOT NULL;
CREATE INDEX notifications_listing ON notifications (listing_id) WHERE listing_id IS NOT NULL;
CREATE INDEX notifications_review ON notifications (review_id) WHERE review_id IS NOT NULL;
CREATE INDEX notifications_university ON notifications (university_id) WHERE university_id IS NOT NULL;
CREATE INDEX notifications_professor ON notifications (professor_id) WHERE professor_id IS NOT NULL;
CREATE INDEX notifications_course ON notifications (course_id) WHERE course_id IS NOT NULL;
