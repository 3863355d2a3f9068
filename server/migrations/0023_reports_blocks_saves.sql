CREATE TABLE reports (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  user_id uuid NOT NULL REFERENCES users,
  merchant_id uuid NOT NULL REFERENCES merchants,
  subject_type text NOT NULL CHECK (subject_type IN ('review', 'video', 'reply', 'merchant')),
  subject_id uuid NOT NULL,
  -- A snapshot, because the author can edit or delete the subject.
  reported_text text NOT NULL,
  reason text NOT NULL,
  note text NOT NULL CHECK (char_length(note) <= 500),
  created_at timestamptz NOT NULL,
  closed_at timestamptz
);
CREATE UNIQUE INDEX ON reports (subject_id, user_id) WHERE closed_at IS NULL;
CREATE INDEX ON reports (created_at, id) WHERE closed_at IS NULL;
CREATE INDEX ON reports (user_id);

CREATE TABLE suspensions (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  -- The key that is enforced, so that a new account with the same phone number stays suspended.
  auth_subject text NOT NULL UNIQUE,
  user_id uuid NOT NULL REFERENCES users,
  reason text NOT NULL,
  created_at timestamptz NOT NULL
);
CREATE INDEX ON suspensions (created_at, id);

CREATE TABLE user_blocks (
  user_id uuid NOT NULL REFERENCES users,
  blocked_user_id uuid NOT NULL REFERENCES users,
  created_at timestamptz NOT NULL,
  PRIMARY KEY (user_id, blocked_user_id),
  CHECK (user_id <> blocked_user_id)
);
CREATE INDEX ON user_blocks (blocked_user_id);

CREATE TABLE merchant_saves (
  user_id uuid NOT NULL REFERENCES users,
  merchant_id uuid NOT NULL REFERENCES merchants,
  created_at timestamptz NOT NULL,
  PRIMARY KEY (user_id, merchant_id)
);
CREATE INDEX ON merchant_saves (user_id, created_at, merchant_id);
