CREATE TABLE cities (
  id integer PRIMARY KEY,
  name text NOT NULL,
  name_zh text NOT NULL,
  pinyin text NOT NULL,
  country_code text NOT NULL CHECK (country_code ~ '^[A-Z]{2}$'),
  lat double precision NOT NULL,
  lng double precision NOT NULL,
  currency text NOT NULL CHECK (currency ~ '^[A-Z]{3}$'),
  time_zone text NOT NULL,
  population integer NOT NULL DEFAULT 0
);

CREATE TABLE rate_limits (
  key text PRIMARY KEY,
  hit_count bigint NOT NULL,
  resets_at timestamptz NOT NULL
);
CREATE INDEX ON rate_limits (resets_at);

CREATE TABLE users (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  phone text UNIQUE,
  -- HMAC of the phone number, set at the first sign-in. Per-person limits use it as their key.
  auth_subject text,
  nickname text NOT NULL,
  avatar_media_id uuid,
  is_admin boolean NOT NULL DEFAULT false,
  city_id integer REFERENCES cities,
  locale text NOT NULL DEFAULT 'zh-CN' CHECK (locale IN ('en', 'zh-CN')),
  created_at timestamptz NOT NULL
);

CREATE TABLE sign_in_codes (
  auth_subject text PRIMARY KEY,
  code_hmac text NOT NULL,
  attempts_left integer NOT NULL CHECK (attempts_left >= 0),
  expires_at timestamptz NOT NULL
);

CREATE TABLE sessions (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  user_id uuid NOT NULL REFERENCES users,
  created_at timestamptz NOT NULL
);
CREATE INDEX ON sessions (user_id);

CREATE TABLE session_tokens (
  refresh_hash text PRIMARY KEY,
  access_hash text NOT NULL UNIQUE,
  -- The refresh token that this pair replaces.
  predecessor_hash text,
  session_id uuid NOT NULL REFERENCES sessions ON DELETE CASCADE,
  access_expires_at timestamptz NOT NULL,
  refresh_expires_at timestamptz NOT NULL
);
CREATE INDEX ON session_tokens (session_id);
CREATE INDEX ON session_tokens (refresh_expires_at);

CREATE TABLE media (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  user_id uuid NOT NULL REFERENCES users,
  kind text NOT NULL CHECK (kind IN ('photo', 'video')),
  visibility text NOT NULL DEFAULT 'private' CHECK (visibility IN ('private', 'public')),
  created_at timestamptz NOT NULL
);
CREATE INDEX ON media (user_id, created_at);
ALTER TABLE users ADD FOREIGN KEY (avatar_media_id) REFERENCES media;

CREATE TABLE notifications (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  user_id uuid NOT NULL REFERENCES users,
  kind text NOT NULL,
  params jsonb NOT NULL,
  link text NOT NULL,
  created_at timestamptz NOT NULL
);
CREATE INDEX ON notifications (user_id, created_at, id);

CREATE TABLE audit_records (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  actor_user_id uuid NOT NULL REFERENCES users,
  action text NOT NULL,
  subject_id text NOT NULL,
  details jsonb NOT NULL,
  created_at timestamptz NOT NULL
);
CREATE INDEX ON audit_records (created_at, id);
