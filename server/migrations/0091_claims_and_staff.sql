CREATE TABLE merchant_claims (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  user_id uuid NOT NULL REFERENCES users,
  -- A missing merchant is described by new_merchant, and gets its row when the claim is approved.
  merchant_id uuid REFERENCES merchants,
  new_merchant jsonb,
  licence_media_id uuid NOT NULL CONSTRAINT media_unavailable REFERENCES media,
  registration_number text NOT NULL,
  contact_name text NOT NULL,
  contact_phone text NOT NULL,
  status text NOT NULL DEFAULT 'pending' CHECK (status IN ('pending', 'approved', 'rejected')),
  rejection_reason text,
  created_at timestamptz NOT NULL,
  CHECK (merchant_id IS NOT NULL OR (new_merchant IS NOT NULL AND status <> 'approved')),
  CHECK ((status = 'rejected') = (rejection_reason IS NOT NULL))
);
CREATE INDEX ON merchant_claims (user_id, created_at, id);
CREATE INDEX ON merchant_claims (created_at, id) WHERE status = 'pending';
CREATE INDEX ON merchant_claims (licence_media_id);
CREATE UNIQUE INDEX claim_already_pending ON merchant_claims (merchant_id, user_id) WHERE status = 'pending';

CREATE TABLE staff_invitations (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  merchant_id uuid NOT NULL REFERENCES merchants,
  -- The invited person might have no account yet.
  auth_subject text NOT NULL,
  phone_masked text NOT NULL,
  created_at timestamptz NOT NULL,
  UNIQUE (merchant_id, auth_subject)
);
CREATE INDEX ON staff_invitations (auth_subject);

ALTER TABLE merchants ADD closed_at timestamptz;
CREATE INDEX merchants_closed_at_index ON merchants (closed_at) WHERE closed_at IS NOT NULL;

CREATE INDEX ON users ((lower(nickname) COLLATE "C"));
