ALTER TABLE media
  ADD COLUMN status text NOT NULL DEFAULT 'ready' CHECK (status IN ('uploading', 'ready', 'invalid')),
  -- The declared size of the upload in bytes, which counts towards the daily quota.
  ADD COLUMN size integer NOT NULL DEFAULT 0 CHECK (size >= 0),
  ADD COLUMN duration_sec integer CHECK (duration_sec BETWEEN 1 AND 60),
  -- The row, in any table, that shows this media.
  ADD COLUMN entity_id uuid,
  -- A shared photo comes from the operator. It is public and permanent, and any entity can show it.
  ADD COLUMN is_shared boolean NOT NULL DEFAULT false;

UPDATE media SET is_shared = true WHERE visibility = 'public';

ALTER TABLE media
  ADD CHECK (entity_id IS NULL OR status = 'ready'),
  ADD CHECK (visibility = 'private' OR entity_id IS NOT NULL OR is_shared);
CREATE INDEX ON media (entity_id) WHERE entity_id IS NOT NULL;
CREATE INDEX ON media (created_at) WHERE entity_id IS NULL AND NOT is_shared;

-- Deleting a media row checks these foreign keys.
CREATE INDEX ON users (avatar_media_id) WHERE avatar_media_id IS NOT NULL;
CREATE INDEX ON deals (media_id) WHERE media_id IS NOT NULL;

CREATE TABLE videos (
  id uuid PRIMARY KEY,
  merchant_id uuid NOT NULL REFERENCES merchants,
  user_id uuid NOT NULL REFERENCES users,
  media_id uuid NOT NULL UNIQUE REFERENCES media,
  poster_media_id uuid REFERENCES media,
  caption text NOT NULL CHECK (char_length(caption) <= 200),
  kind text NOT NULL CHECK (kind IN ('user', 'class_record')),
  status text NOT NULL DEFAULT 'pending' CHECK (status IN ('pending', 'published', 'rejected')),
  rejection_reason text,
  created_at timestamptz NOT NULL,
  CHECK ((status = 'rejected') = (rejection_reason IS NOT NULL))
);
CREATE INDEX ON videos (merchant_id, kind, created_at, id) WHERE status = 'published';
CREATE INDEX ON videos (created_at, id) WHERE status = 'pending';
CREATE INDEX ON videos (user_id, created_at, id);
CREATE INDEX ON videos (poster_media_id);
