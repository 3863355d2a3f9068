CREATE TABLE queues (
  merchant_id uuid PRIMARY KEY REFERENCES merchants,
  is_open boolean NOT NULL DEFAULT false,
  session_number integer NOT NULL DEFAULT 0
);

CREATE TABLE queue_tickets (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  merchant_id uuid NOT NULL REFERENCES queues,
  user_id uuid REFERENCES users,
  session_number integer NOT NULL,
  table_type text NOT NULL CHECK (table_type IN ('S', 'M', 'L')),
  sequence_number integer NOT NULL CHECK (sequence_number > 0),
  number text NOT NULL GENERATED ALWAYS AS
    (table_type || lpad(sequence_number::text, greatest(3, length(sequence_number::text)), '0')) STORED,
  party_size integer NOT NULL CHECK (party_size BETWEEN 1 AND 20),
  status text NOT NULL DEFAULT 'waiting' CHECK (status IN ('waiting', 'called', 'seated', 'skipped', 'cancelled')),
  initial_ahead_count integer NOT NULL,
  is_near_notified boolean NOT NULL DEFAULT false,
  called_at timestamptz,
  expires_at timestamptz NOT NULL,
  created_at timestamptz NOT NULL,
  UNIQUE (merchant_id, session_number, table_type, sequence_number),
  CHECK (status <> 'called' OR called_at IS NOT NULL)
);
CREATE UNIQUE INDEX ticket_already_held ON queue_tickets (merchant_id, user_id) WHERE status IN ('waiting', 'called');
CREATE INDEX ON queue_tickets (merchant_id, table_type, sequence_number) WHERE status = 'waiting';
CREATE INDEX ON queue_tickets (merchant_id, table_type, called_at) WHERE called_at IS NOT NULL;
CREATE INDEX ON queue_tickets (expires_at) WHERE status IN ('waiting', 'called');
CREATE INDEX ON queue_tickets (user_id, expires_at);
