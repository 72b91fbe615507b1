-- +goose Up
CREATE TABLE posts (
    id                uuid PRIMARY KEY,
    author_id         uuid NOT NULL REFERENCES users ON DELETE CASCADE,
    university_id     uuid NOT NULL REFERENCES universities,
    type              text NOT NULL CHECK (type IN ('update', 'resource', 'poll')),
    text              text NOT NULL,
    link              text,
    image_urls        text[] NOT NULL DEFAULT '{}',
    poll_options      text[] NOT NULL DEFAULT '{}',
    poll_closes_at    timestamptz,
    is_poll_announced boolean NOT NULL DEFAULT false,
    -- Triggers maintain the next four columns. poll_vote_counts has one element for each possible option.
    poll_vote_counts  integer[] NOT NULL DEFAULT '{0,0,0,0,0,0}',
    poll_revision     integer NOT NULL DEFAULT 0,
    like_count        integer NOT NULL DEFAULT 0,
    comment_count     integer NOT NULL DEFAULT 0,
    status            text NOT NULL CHECK (status IN ('visible', 'hidden')),
    created_at        timestamptz NOT NULL,
    CHECK ((type = 'poll') = (poll_closes_at IS NOT NULL))
);
CREATE INDEX posts_newest ON posts (created_at DESC, id DESC) WHERE status = 'visible';
CREATE INDEX posts_university ON posts (university_id, created_at DESC, id DESC);
CREATE INDEX posts_author ON posts (author_id, created_at DESC, id DESC);
CREATE INDEX posts_unannounced_poll ON posts (poll_closes_at) WHERE poll_closes_at IS NOT NULL AND NOT is_poll_announced;

CREATE TABLE comments (
    id         uuid PRIMARY KEY,
    post_id    uuid NOT NULL REFERENCES posts ON DELETE CASCADE,
    author_id  uuid NOT NULL REFERENCES users ON DELETE CASCADE,
    text       text NOT NULL,
    status     text NOT NULL CHECK (status IN ('visible', 'hidden')),
    created_at timestamptz NOT NULL
);
CREATE INDEX comments_post ON comments (post_id, created_at, id);
CREATE INDEX comments_author ON comments (author_id);

CREATE TABLE likes (
    post_id uuid NOT NULL REFERENCES posts ON DELETE CASCADE,
    user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
    PRIMARY KEY (post_id, user_id)
);
CREATE INDEX likes_user ON likes (user_id, post_id);

CREATE TABLE votes (
    post_id      uuid NOT NULL REFERENCES posts ON DELETE CASCADE,
    user_id      uuid NOT NULL REFERENCES users ON DELETE CASCADE,
    option_index integer NOT NULL CHECK (option_index BETWEEN 0 AND 5),
    PRIMARY KEY (post_id, user_id)
);
CREATE INDEX votes_user ON votes (user_id, post_id);

-- In each function OLD is NULL on INSERT and NEW is NULL on DELETE.

-- +goose StatementBegin
CREATE FUNCTION update_comment_count() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
    IF OLD.status = 'visible' THEN
        UPDATE posts SET comment_count = comment_count - 1 WHERE id = OLD.post_id;
    END IF;
    IF NEW.status = 'visible' THEN
        UPDATE posts SET comment_count = comment_count + 1 WHERE id = NEW.post_id;
    END IF;
    RETURN NULL;
END $$;
-- +goose StatementEnd
CREATE TRIGGER update_comment_count AFTER INSERT OR DELETE OR UPDATE OF status ON comments
    FOR EACH ROW EXECUTE FUNCTION update_comment_count();

-- +goose StatementBegin
CREATE FUNCTION update_like_count() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
    UPDATE posts SET like_count = like_count + CASE TG_OP WHEN 'INSERT' THEN 1 ELSE -1 END
    WHERE id = coalesce(NEW.post_id, OLD.post_id);
    RETURN NULL;
END $$;
-- +goose StatementEnd
CREATE TRIGGER update_like_count AFTER INSERT OR DELETE ON likes
    FOR EACH ROW EXECUTE FUNCTION update_like_count();

-- +goose StatementBegin
CREATE FUNCTION update_vote_counts() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
    IF OLD.post_id IS NOT NULL THEN
        UPDATE posts
        SET poll_vote_counts[OLD.option_index + 1] = poll_vote_counts[OLD.option_index + 1] - 1, poll_revision = poll_revision + 1
        WHERE id = OLD.post_id;
    END IF;
    IF NEW.post_id IS NOT NULL THEN
        UPDATE posts
        SET poll_vote_counts[NEW.option_index + 1] = poll_vote_counts[NEW.option_index + 1] + 1, poll_revision = poll_revision + 1
        WHERE id = NEW.post_id;
    END IF;
    RETURN NULL;
END $$;
-- +goose StatementEnd
CREATE TRIGGER update_vote_counts AFTER INSERT OR DELETE OR UPDATE OF option_index ON votes
    FOR EACH ROW EXECUTE FUNCTION update_vote_counts();
