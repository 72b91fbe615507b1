-- +goose Up
-- A row exists before its files and is deleted after them, so no file is ever unreferenced.
CREATE TABLE uploads (
    id         uuid PRIMARY KEY,
    -- NULL after the account is deleted; the sweep then removes the files.
    owner_id   uuid REFERENCES users ON DELETE SET NULL,
    -- The post or listing that the upload was attached to.
    item_id    uuid,
    -- NULL while the upload is attached.
    expires_at timestamptz,
    created_at timestamptz NOT NULL
);
CREATE INDEX uploads_owner ON uploads (owner_id, expires_at);
CREATE INDEX uploads_item ON uploads (item_id) WHERE item_id IS NOT NULL;
CREATE INDEX uploads_expiry ON uploads (expires_at) WHERE expires_at IS NOT NULL;
