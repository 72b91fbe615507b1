-- +goose Up
-- A chat outlives its listing and its members; a NULL member is a deleted account.
CREATE TABLE chats (
    id                   uuid PRIMARY KEY,
    listing_id           uuid REFERENCES listings ON DELETE SET NULL,
    buyer_id             uuid REFERENCES users ON DELETE SET NULL,
    seller_id            uuid REFERENCES users ON DELETE SET NULL,
    -- A send increments last_sequence and holds the row lock until it commits, so the
    -- sequences of a chat have no gaps and become visible in order.
    last_sequence        bigint NOT NULL DEFAULT 0,
    last_message_at      timestamptz NOT NULL,
    buyer_read_sequence  bigint NOT NULL DEFAULT 0,
    seller_read_sequence bigint NOT NULL DEFAULT 0,
    buyer_unread_count   integer NOT NULL DEFAULT 0,
    seller_unread_count  integer NOT NULL DEFAULT 0,
    CONSTRAINT chats_one_per_buyer UNIQUE (listing_id, buyer_id)
);
CREATE INDEX chats_buyer ON chats (buyer_id, last_message_at, id);
CREATE INDEX chats_seller ON chats (seller_id, last_message_at, id);
CREATE INDEX chats_buyer_unread ON chats (buyer_id) WHERE buyer_unread_count > 0;
CREATE INDEX chats_seller_unread ON chats (seller_id) WHERE seller_unread_count > 0;

-- Each chat twice: once from the buyer's side and once from the seller's.
CREATE VIEW chat_memberships AS
SELECT id, listing_id, buyer_id, seller_id, last_sequence, last_message_at,
       buyer_id AS member_id, seller_id AS peer_id, buyer_unread_count AS unread_count,
       buyer_read_sequence AS read_sequence, seller_read_sequence AS peer_read_sequence
FROM chats
UNION ALL
SELECT id, listing_id, buyer_id, seller_id, last_sequence, last_message_at,
       seller_id, buyer_id, seller_unread_count,
       seller_read_sequence, buyer_read_sequence
FROM chats;

CREATE TABLE messages (
    id                uuid PRIMARY KEY,
    chat_id           uuid NOT NULL REFERENCES chats ON DELETE CASCADE,
    sequence          bigint NOT NULL,
    sender_id         uuid REFERENCES users ON DELETE SET NULL,
    client_message_id text,
    text              text NOT NULL,
    status            text NOT NULL DEFAULT 'visible' CHECK (status IN ('visible', 'hidden')),
    sent_at           timestamptz NOT NULL,
    UNIQUE (chat_id, sequence),
    CONSTRAINT messages_one_per_client_id UNIQUE (sender_id, chat_id, client_message_id)
);

-- A sale belongs to the chat, so that deleting the listing removes neither the rating nor the right to give one.
CREATE TABLE sales (
    chat_id   uuid PRIMARY KEY REFERENCES chats ON DELETE CASCADE,
    seller_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
    buyer_id  uuid NOT NULL REFERENCES users ON DELETE CASCADE,
    rating    smallint CHECK (rating BETWEEN 1 AND 5)
);
CREATE INDEX sales_seller ON sales (seller_id);
CREATE INDEX sales_buyer ON sales (buyer_id);

-- +goose StatementBegin
CREATE FUNCTION update_seller_stats() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
    IF TG_OP = 'INSERT' THEN
        INSERT INTO seller_stats (seller_id) VALUES (NEW.seller_id) ON CONFLICT DO NOTHING;
    END IF;
    -- OLD is NULL in an INSERT and NEW in a DELETE. The join skips a seller who is being deleted.
    UPDATE seller_stats SET
        sale_count   = sale_count + num_nonnulls(NEW.chat_id) - num_nonnulls(OLD.chat_id),
        rating_count = rating_count + num_nonnulls(NEW.rating) - num_nonnulls(OLD.rating),
        rating_sum   = rating_sum + coalesce(NEW.rating, 0) - coalesce(OLD.rating, 0)
    FROM users
    WHERE users.id = seller_stats.seller_id AND seller_id = coalesce(NEW.seller_id, OLD.seller_id);
    RETURN NULL;
END
$$;
-- +goose StatementEnd
CREATE TRIGGER sales_update_seller_stats AFTER INSERT OR UPDATE OF rating OR DELETE ON sales
    FOR EACH ROW EXECUTE FUNCTION update_seller_stats();
