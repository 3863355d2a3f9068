CREATE TABLE room_types (
  id uuid PRIMARY KEY,
  merchant_id uuid NOT NULL REFERENCES merchants,
  name text NOT NULL,
  description text NOT NULL,
  media_id uuid REFERENCES media ON DELETE SET NULL,
  price integer NOT NULL CHECK (price > 0),
  room_count integer NOT NULL CHECK (room_count >= 0),
  hourly_rate jsonb,
  is_listed boolean NOT NULL
);
CREATE INDEX ON room_types (merchant_id);
CREATE INDEX ON room_types (media_id);

-- A null column takes the room type's value.
CREATE TABLE room_overrides (
  room_type_id uuid NOT NULL REFERENCES room_types,
  date date NOT NULL,
  price integer CHECK (price > 0),
  room_count integer CHECK (room_count >= 0),
  PRIMARY KEY (room_type_id, date)
);

-- The stays that are sold, or reserved by an unpaid order. The guest is in orders.details.
CREATE TABLE room_stays (
  order_id uuid PRIMARY KEY REFERENCES orders,
  room_type_id uuid NOT NULL REFERENCES room_types,
  merchant_id uuid NOT NULL REFERENCES merchants,
  check_in date NOT NULL,
  -- Equal to check_in for an hourly stay, which therefore occupies no night.
  check_out date NOT NULL,
  arrival_time time,
  departure_time time,
  CHECK (check_out >= check_in),
  CHECK (departure_time > arrival_time),
  CHECK ((check_out = check_in) = (arrival_time IS NOT NULL AND departure_time IS NOT NULL))
);
CREATE INDEX ON room_stays (room_type_id, check_out, check_in);
CREATE INDEX ON room_stays (merchant_id, check_in);
