CREATE TABLE orders (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  user_id uuid NOT NULL REFERENCES users,
  merchant_id uuid NOT NULL REFERENCES merchants,
  type text NOT NULL,
  title text NOT NULL,
  items jsonb NOT NULL,
  -- The snapshot that the order type's handler needs for fulfilment.
  details jsonb NOT NULL,
  unit_prices integer[] NOT NULL,
  currency text NOT NULL,
  subtotal integer NOT NULL CHECK (subtotal > 0),
  delivery_fee integer NOT NULL CHECK (delivery_fee >= 0),
  discount integer NOT NULL CHECK (discount >= 0),
  total integer NOT NULL CHECK (total > 0),
  pay_method text CHECK (pay_method IN ('wechat', 'alipay')),
  pay_ref text,
  status text NOT NULL DEFAULT 'created' CHECK (status IN ('created', 'paid', 'cancelled', 'refunded', 'completed')),
  idempotency_key text NOT NULL,
  request_hash text NOT NULL,
  created_at timestamptz NOT NULL,
  expires_at timestamptz NOT NULL,
  paid_at timestamptz,
  closed_at timestamptz,
  UNIQUE (user_id, idempotency_key),
  CHECK (total = subtotal + delivery_fee - discount)
);
CREATE INDEX ON orders (user_id, created_at, id);
CREATE INDEX ON orders (expires_at) WHERE status = 'created';

-- The separately refundable parts of a paid order: one for each voucher, or one for the whole order.
CREATE TABLE order_units (
  order_id uuid NOT NULL REFERENCES orders,
  unit_index integer NOT NULL,
  merchant_id uuid NOT NULL REFERENCES merchants,
  paid_amount integer NOT NULL CHECK (paid_amount >= 0),
  status text NOT NULL DEFAULT 'open' CHECK (status IN ('open', 'earned', 'refunded')),
  settled_at timestamptz,
  PRIMARY KEY (order_id, unit_index),
  CHECK ((status = 'open') = (settled_at IS NULL))
);

CREATE TABLE payment_attempts (
  -- The provider's out_trade_no: a UUID without hyphens.
  trade_number text PRIMARY KEY DEFAULT replace(gen_random_uuid()::text, '-', ''),
  order_id uuid NOT NULL REFERENCES orders,
  method text NOT NULL CHECK (method IN ('wechat', 'alipay')),
  amount integer NOT NULL CHECK (amount > 0),
  currency text NOT NULL,
  status text NOT NULL DEFAULT 'open' CHECK (status IN ('open', 'paid', 'closed')),
  pay_ref text,
  created_at timestamptz NOT NULL,
  expires_at timestamptz NOT NULL,
  CHECK ((status = 'paid') = (pay_ref IS NOT NULL))
);
CREATE INDEX ON payment_attempts (order_id);
CREATE UNIQUE INDEX ON payment_attempts (order_id, method) WHERE status = 'open';

CREATE TABLE deals (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  merchant_id uuid NOT NULL REFERENCES merchants,
  title text NOT NULL,
  price integer NOT NULL CHECK (price > 0),
  original_price integer NOT NULL,
  stock integer NOT NULL CONSTRAINT sold_out CHECK (stock >= 0),
  per_user_limit integer NOT NULL CHECK (per_user_limit > 0),
  valid_from date NOT NULL,
  valid_to date NOT NULL,
  -- The local midnight after valid_to.
  expires_at timestamptz NOT NULL,
  terms text NOT NULL,
  kind text NOT NULL CHECK (kind IN ('set_meal', 'film', 'hotel', 'service')),
  media_id uuid REFERENCES media,
  is_listed boolean NOT NULL,
  created_at timestamptz NOT NULL,
  CHECK (original_price >= price),
  CHECK (valid_to >= valid_from)
);
CREATE INDEX ON deals (merchant_id, created_at, id);

CREATE FUNCTION is_deal_on_sale(deal deals, merchant_services text[], instant timestamptz) RETURNS boolean
LANGUAGE sql IMMUTABLE PARALLEL SAFE
AS $$ SELECT 'deals' = ANY (merchant_services) AND deal.is_listed AND deal.expires_at > instant $$;

-- Units that one person holds of one deal: reserved and paid, less refunded.
CREATE TABLE deal_purchases (
  -- No foreign key: its share lock on the deal row would slow every concurrent stock update. Deals are never deleted.
  deal_id uuid NOT NULL,
  auth_subject text NOT NULL,
  quantity integer NOT NULL CHECK (quantity >= 0),
  PRIMARY KEY (deal_id, auth_subject)
);

CREATE FUNCTION apply_deal_purchase() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
  UPDATE deals SET stock = stock - (NEW.quantity - coalesce(OLD.quantity, 0)) WHERE id = NEW.deal_id;
  RETURN NULL;
END $$;

-- The trigger runs inside COMMIT, so a buyer holds the deal's row lock for no network round trip.
CREATE CONSTRAINT TRIGGER apply_deal_purchase AFTER INSERT OR UPDATE ON deal_purchases
DEFERRABLE INITIALLY DEFERRED FOR EACH ROW EXECUTE FUNCTION apply_deal_purchase();

CREATE TABLE vouchers (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  order_id uuid NOT NULL,
  unit_index integer NOT NULL,
  user_id uuid NOT NULL REFERENCES users,
  merchant_id uuid NOT NULL REFERENCES merchants,
  deal_id uuid REFERENCES deals,
  code text NOT NULL UNIQUE CHECK (code ~ '^[2-9A-HJ-NP-Z]{12}$'),
  title text NOT NULL,
  terms text NOT NULL,
  valid_from date NOT NULL,
  valid_to date NOT NULL,
  expires_at timestamptz NOT NULL,
  status text NOT NULL DEFAULT 'unused' CHECK (status IN ('unused', 'used', 'expired', 'refunded')),
  used_at timestamptz,
  redeemed_by_user_id uuid REFERENCES users,
  created_at timestamptz NOT NULL,
  UNIQUE (order_id, unit_index),
  FOREIGN KEY (order_id, unit_index) REFERENCES order_units,
  CHECK ((status = 'used') = (used_at IS NOT NULL))
);
CREATE INDEX ON vouchers (user_id, created_at, id);
CREATE INDEX ON vouchers (expires_at) WHERE status = 'unused';
