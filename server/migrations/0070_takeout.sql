CREATE TABLE addresses (
  id uuid PRIMARY KEY,
  user_id uuid NOT NULL REFERENCES users,
  sort_index bigint GENERATED ALWAYS AS IDENTITY,
  text text NOT NULL,
  contact_name text NOT NULL,
  contact_phone text NOT NULL,
  lat double precision NOT NULL CHECK (lat BETWEEN -85 AND 85),
  lng double precision NOT NULL CHECK (lng BETWEEN -180 AND 180)
);
CREATE INDEX ON addresses (user_id);

CREATE TABLE delivery_settings (
  merchant_id uuid PRIMARY KEY REFERENCES merchants,
  min_subtotal integer NOT NULL CHECK (min_subtotal >= 0),
  delivery_fee integer NOT NULL CHECK (delivery_fee >= 0),
  radius_meters integer NOT NULL CHECK (radius_meters > 0),
  lead_minutes integer NOT NULL CHECK (lead_minutes > 0)
);

CREATE TABLE menu_items (
  id uuid PRIMARY KEY,
  merchant_id uuid NOT NULL REFERENCES merchants,
  sort_index bigint GENERATED ALWAYS AS IDENTITY,
  section text NOT NULL,
  name text NOT NULL,
  description text NOT NULL,
  media_id uuid REFERENCES media ON DELETE SET NULL,
  variants jsonb NOT NULL CHECK (jsonb_array_length(variants) > 0),
  is_sold_out boolean NOT NULL
);
CREATE INDEX ON menu_items (merchant_id);
CREATE INDEX ON menu_items (media_id);

CREATE INDEX merchants_takeout_index ON merchants USING gist (city_id, location)
WHERE status = 'active' AND 'takeout' = ANY (services);

-- One row for each paid takeout order. The recipient is in orders.details.
CREATE TABLE takeout_orders (
  id uuid PRIMARY KEY REFERENCES orders,
  merchant_id uuid NOT NULL REFERENCES merchants,
  status text NOT NULL DEFAULT 'pending'
    CHECK (status IN ('pending', 'accepted', 'preparing', 'delivering', 'delivered', 'rejected', 'cancelled')),
  stage text NOT NULL GENERATED ALWAYS AS (CASE
    WHEN status = 'pending' THEN 'pending'
    WHEN status IN ('accepted', 'preparing', 'delivering') THEN 'active'
    ELSE 'finished' END) STORED,
  events jsonb NOT NULL,
  due_at timestamptz NOT NULL,
  accept_deadline timestamptz NOT NULL,
  created_at timestamptz NOT NULL
);
CREATE INDEX ON takeout_orders (merchant_id, stage, created_at, id);
CREATE INDEX ON takeout_orders (accept_deadline) WHERE status = 'pending';
