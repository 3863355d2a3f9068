CREATE INDEX merchants_film_index ON merchants (city_id) WHERE status = 'active' AND 'film' = ANY (services);

CREATE TABLE films (
  id uuid PRIMARY KEY,
  merchant_id uuid NOT NULL REFERENCES merchants,
  sort_index bigint GENERATED ALWAYS AS IDENTITY,
  title text NOT NULL,
  -- Different cinemas' rows with one key are listed as one film.
  title_key text NOT NULL GENERATED ALWAYS AS (replace(lower(title), ' ', '')) STORED,
  genre text NOT NULL,
  synopsis text NOT NULL,
  duration_minutes integer NOT NULL CHECK (duration_minutes > 0),
  media_id uuid REFERENCES media ON DELETE SET NULL,
  is_archived boolean NOT NULL DEFAULT false
);
CREATE INDEX ON films (merchant_id);
CREATE INDEX ON films (title_key);
CREATE INDEX ON films (media_id);

CREATE TABLE halls (
  id uuid PRIMARY KEY,
  merchant_id uuid NOT NULL REFERENCES merchants,
  name text NOT NULL,
  layout text[] NOT NULL,
  is_archived boolean NOT NULL DEFAULT false
);
CREATE INDEX ON halls (merchant_id);

CREATE TABLE showtimes (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  merchant_id uuid NOT NULL REFERENCES merchants,
  film_id uuid NOT NULL REFERENCES films,
  hall_id uuid NOT NULL REFERENCES halls,
  -- A snapshot, so that editing the hall moves no sold seat.
  layout text[] NOT NULL,
  starts_at timestamptz NOT NULL,
  ends_at timestamptz NOT NULL,
  price integer NOT NULL CHECK (price > 0),
  is_cancelled boolean NOT NULL DEFAULT false,
  CHECK (ends_at > starts_at),
  EXCLUDE USING gist (hall_id WITH =, tstzrange(starts_at, ends_at) WITH &&) WHERE (NOT is_cancelled)
);
CREATE INDEX ON showtimes (merchant_id, starts_at);
CREATE INDEX ON showtimes (film_id, starts_at) INCLUDE (price) WHERE NOT is_cancelled;

-- The seats that are sold, or reserved by an unpaid order.
CREATE TABLE showtime_seats (
  showtime_id uuid NOT NULL REFERENCES showtimes,
  seat text NOT NULL,
  order_id uuid NOT NULL REFERENCES orders,
  PRIMARY KEY (showtime_id, seat)
);
CREATE INDEX ON showtime_seats (order_id);
