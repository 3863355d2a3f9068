CREATE TABLE watch_pairings (
  token_hash text PRIMARY KEY,
  code_hmac text NOT NULL UNIQUE,
  name text NOT NULL,
  expires_at timestamptz NOT NULL
);
CREATE INDEX ON watch_pairings (expires_at);

CREATE TABLE watches (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  -- The session of the phone that confirmed the pairing. Deleting it revokes the watch.
  session_id uuid NOT NULL REFERENCES sessions ON DELETE CASCADE,
  token_hash text NOT NULL UNIQUE,
  name text NOT NULL,
  created_at timestamptz NOT NULL
);
CREATE INDEX ON watches (session_id);
