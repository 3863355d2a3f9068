CREATE TABLE campaigns (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  kind text NOT NULL CHECK (kind IN ('debate', 'event')),
  topic text NOT NULL,
  -- Empty for an event.
  side_a text NOT NULL,
  side_b text NOT NULL,
  votes_a integer NOT NULL DEFAULT 0,
  votes_b integer NOT NULL DEFAULT 0,
  deal_ids uuid[] NOT NULL,
  rules text NOT NULL,
  starts_at timestamptz NOT NULL,
  ends_at timestamptz NOT NULL,
  pool_budget integer NOT NULL,
  pool_spent integer NOT NULL DEFAULT 0,
  min_amount integer NOT NULL CHECK (min_amount > 0),
  max_amount integer NOT NULL,
  min_spend integer NOT NULL,
  validity_days integer NOT NULL CHECK (validity_days > 0),
  created_at timestamptz NOT NULL,
  CONSTRAINT budget_below_spent CHECK (pool_spent <= pool_budget),
  CHECK (ends_at > starts_at),
  CHECK (max_amount >= min_amount),
  CHECK (min_spend >= 5 * max_amount)
);
CREATE INDEX ON campaigns (ends_at);

CREATE TABLE votes (
  campaign_id uuid NOT NULL REFERENCES campaigns,
  auth_subject text NOT NULL,
  user_id uuid NOT NULL REFERENCES users,
  side text NOT NULL CHECK (side IN ('A', 'B')),
  created_at timestamptz NOT NULL,
  CONSTRAINT already_voted PRIMARY KEY (campaign_id, auth_subject)
);
CREATE INDEX ON votes (user_id);

CREATE TABLE red_packets (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  campaign_id uuid NOT NULL REFERENCES campaigns,
  auth_subject text NOT NULL,
  user_id uuid NOT NULL REFERENCES users,
  amount integer NOT NULL CHECK (amount > 0),
  currency text NOT NULL,
  min_spend integer NOT NULL,
  is_used boolean NOT NULL DEFAULT false,
  expires_at timestamptz NOT NULL,
  created_at timestamptz NOT NULL,
  UNIQUE (campaign_id, auth_subject)
);
CREATE INDEX ON red_packets (user_id, created_at, id);

ALTER TABLE orders
  ADD red_packet_id uuid REFERENCES red_packets,
  -- The part of discount that the platform funds.
  ADD red_packet_amount integer NOT NULL DEFAULT 0,
  ADD CHECK (red_packet_amount BETWEEN 0 AND discount);
CREATE UNIQUE INDEX red_packet_not_applicable ON orders (red_packet_id)
  WHERE red_packet_id IS NOT NULL AND status NOT IN ('cancelled', 'refunded');
ALTER TABLE order_units ADD packet_amount integer NOT NULL DEFAULT 0 CHECK (packet_amount >= 0);

ALTER TABLE deals
  ADD sale_starts_at timestamptz,
  ADD sale_ends_at timestamptz,
  ADD CHECK (sale_ends_at > sale_starts_at);
CREATE INDEX ON deals (sale_ends_at) WHERE sale_ends_at IS NOT NULL;

CREATE OR REPLACE FUNCTION is_deal_on_sale(deal deals, merchant_services text[], instant timestamptz) RETURNS boolean
LANGUAGE sql IMMUTABLE PARALLEL SAFE AS $$
  SELECT 'deals' = ANY (merchant_services) AND deal.is_listed AND deal.expires_at > instant
    AND (deal.sale_starts_at IS NULL OR deal.sale_starts_at <= instant)
    AND (deal.sale_ends_at IS NULL OR deal.sale_ends_at > instant)
$$;
