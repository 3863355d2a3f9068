CREATE TABLE booking_settings (
  merchant_id uuid PRIMARY KEY REFERENCES merchants,
  slot_minutes integer NOT NULL CHECK (slot_minutes > 0),
  capacity integer NOT NULL CHECK (capacity > 0),
  horizon_days integer NOT NULL CHECK (horizon_days > 0),
  is_auto_confirmed boolean NOT NULL
);

CREATE TABLE booking_resources (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  merchant_id uuid NOT NULL REFERENCES merchants,
  sort_order bigint GENERATED ALWAYS AS IDENTITY,
  name text NOT NULL,
  title text NOT NULL,
  department text NOT NULL,
  hours jsonb,
  capacity integer NOT NULL CHECK (capacity > 0),
  is_listed boolean NOT NULL,
  UNIQUE (merchant_id, id)
);

CREATE TABLE bookings (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  merchant_id uuid NOT NULL REFERENCES merchants,
  user_id uuid NOT NULL REFERENCES users,
  resource_id uuid,
  slot_start timestamptz NOT NULL,
  slot_end timestamptz NOT NULL,
  party_size integer NOT NULL CHECK (party_size BETWEEN 1 AND 20),
  note text NOT NULL,
  -- The name and phone of a hospital's patient. Null for every other booking.
  patient jsonb,
  status text NOT NULL CHECK (status IN ('pending', 'confirmed', 'declined', 'cancelled', 'no_show')),
  cancellation_reason text,
  confirm_by timestamptz NOT NULL,
  -- Null when no reminder remains to be sent.
  remind_at timestamptz,
  created_at timestamptz NOT NULL,
  FOREIGN KEY (merchant_id, resource_id) REFERENCES booking_resources (merchant_id, id),
  CHECK (slot_end > slot_start),
  CHECK (confirm_by <= slot_start)
);
CREATE INDEX ON bookings (merchant_id, slot_start, id);
CREATE INDEX ON bookings (user_id, slot_start, id);
CREATE INDEX ON bookings (merchant_id, created_at, id) WHERE status = 'pending';
CREATE INDEX ON bookings (confirm_by) WHERE status = 'pending';
CREATE INDEX ON bookings (remind_at) WHERE status = 'confirmed' AND remind_at IS NOT NULL;

CREATE INDEX merchants_bookable_hospitals ON merchants (city_id, rating_score, id)
  WHERE 'hospital' = ANY (category_ids) AND 'booking' = ANY (services);
