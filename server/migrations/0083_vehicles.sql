CREATE TABLE vehicles (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  user_id uuid NOT NULL REFERENCES users,
  plate text NOT NULL,
  engine_suffix text NOT NULL CHECK (engine_suffix ~ '^[A-Z0-9]{6}$'),
  -- The last successful lookup. Unlike jsonb, json accepts every string that the source can send, NUL included.
  violations json,
  checked_at timestamptz,
  created_at timestamptz NOT NULL,
  UNIQUE (user_id, plate),
  CHECK ((violations IS NULL) = (checked_at IS NULL))
);
