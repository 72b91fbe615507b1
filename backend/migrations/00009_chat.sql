-- +goose Up
-- A chat outlives its listing and its members; a NULL member is a deleted account.
CREATE TABLE chats (
    id              uuid PRIMARY KEY,
    listing_id      uuid REFERENCES listings ON DELETE SET NULL,
    buyer_id        uuid REFERENCES users ON DELETE SET NULL,
    seller_id       uuid REFERENCES users ON DELETE SET NULL,
    last_message_at timestamptz NOT NULL,
    CONSTRAINT chats_one_per_buyer UNIQUE (listing_id, buyer_id)
);

CREATE TABLE messages (
    id        uuid PRIMARY KEY,
    chat_id   uuid NOT NULL REFERENCES chats ON DELETE CASCADE,
    sequence  bigint NOT NULL,
    sender_id uuid REFERENCES users ON DELETE SET NULL,
    text      text NOT NULL,
    status    text NOT NULL DEFAULT 'visible' CHECK (status IN ('visible', 'hidden')),
    sent_at   timestamptz NOT NULL,
    UNIQUE (chat_id, sequence)
);
