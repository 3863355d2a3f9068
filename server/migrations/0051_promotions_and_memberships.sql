CREATE TABLE promotions (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  merchant_id uuid NOT NULL REFERENCES merchants,
  kind text NOT NULL CHECK (kind IN ('second_half_price', 'scan_discount_pct', 'free_delivery')),
  -- Basis points for scan_discount_pct, and the minimum subtotal for free_delivery.
  value integer NOT NULL CHECK (value >= 0),
  UNIQUE (merchant_id, kind),
  CHECK (kind <> 'scan_discount_pct' OR value BETWEEN 1 AND 9900)
);

CREATE TABLE pay_codes (
  merchant_id uuid PRIMARY KEY REFERENCES merchants,
  code text NOT NULL UNIQUE
);
CREATE INDEX ON orders (merchant_id, created_at, id) WHERE type = 'scan_pay' AND paid_at IS NOT NULL;

CREATE TABLE membership_programs (
  merchant_id uuid PRIMARY KEY REFERENCES merchants,
  levels jsonb NOT NULL
);

CREATE TABLE membership_cards (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  merchant_id uuid NOT NULL REFERENCES merchants,
  user_id uuid NOT NULL REFERENCES users,
  code text NOT NULL,
  created_at timestamptz NOT NULL,
  UNIQUE (user_id, merchant_id),
  UNIQUE (merchant_id, code)
);

-- One row for each order, so that repeating an award changes nothing.
CREATE TABLE membership_points (
  order_id uuid PRIMARY KEY REFERENCES orders,
  card_id uuid NOT NULL REFERENCES membership_cards ON DELETE CASCADE,
  points integer NOT NULL CHECK (points >= 0)
);
CREATE INDEX ON membership_points (card_id);
