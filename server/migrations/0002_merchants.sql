CREATE EXTENSION IF NOT EXISTS btree_gist;

-- Web Mercator metres. A distance on the ground is the projected distance times cos(latitude).
CREATE FUNCTION project_location(lat double precision, lng double precision) RETURNS point
LANGUAGE sql IMMUTABLE PARALLEL SAFE
RETURN point(6378137 * radians(lng), 6378137 * ln(tan(pi() / 4 + radians(lat) / 2)));

CREATE TABLE merchants (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  external_id text UNIQUE,
  city_id integer NOT NULL REFERENCES cities,
  status text NOT NULL DEFAULT 'active' CHECK (status IN ('active', 'closed')),
  lat double precision NOT NULL CHECK (lat BETWEEN -85 AND 85),
  lng double precision NOT NULL CHECK (lng BETWEEN -180 AND 180),
  location point NOT NULL GENERATED ALWAYS AS (project_location(lat, lng)) STORED,
  rating numeric(2, 1) CHECK (rating BETWEEN 1 AND 5),
  review_count integer NOT NULL DEFAULT 0,
  -- Sort key: the mean after adding 10 reviews of 3.5 stars, so that a few high ratings do not outrank many.
  rating_score double precision NOT NULL
    GENERATED ALWAYS AS (coalesce((rating * review_count + 35) / (review_count + 10), 0)) STORED,
  listed_spend integer CHECK (listed_spend > 0),
  reviewed_spend integer CHECK (reviewed_spend > 0),
  avg_spend integer GENERATED ALWAYS AS (coalesce(reviewed_spend, listed_spend)) STORED,
  sub_scores jsonb NOT NULL DEFAULT '{"taste": null, "env": null, "service": null}',
  name text NOT NULL,
  name_en text,
  category_ids text[] NOT NULL CHECK (cardinality(category_ids) > 0),
  tags text[] NOT NULL DEFAULT '{}',
  address text,
  district text,
  phone text,
  hours jsonb,
  open_minutes int4multirange,
  photo_media_ids uuid[] NOT NULL DEFAULT '{}',
  dishes jsonb NOT NULL DEFAULT '[]',
  owner_user_id uuid REFERENCES users,
  services text[] NOT NULL DEFAULT '{}',
  search_tokens tsvector NOT NULL,
  search_text text NOT NULL,
  CHECK (owner_user_id IS NOT NULL OR services = '{}')
);
CREATE INDEX merchants_location_index ON merchants USING gist (city_id, location) WHERE status = 'active';
CREATE INDEX merchants_search_tokens_index ON merchants USING gin (search_tokens) WHERE status = 'active';
CREATE INDEX merchants_rating_index ON merchants (city_id, rating_score DESC, id DESC) WHERE status = 'active';

CREATE TABLE merchant_staff (
  merchant_id uuid NOT NULL REFERENCES merchants,
  user_id uuid NOT NULL REFERENCES users,
  role text NOT NULL CHECK (role IN ('owner', 'staff')),
  PRIMARY KEY (merchant_id, user_id)
);
CREATE INDEX ON merchant_staff (user_id);
CREATE UNIQUE INDEX ON merchant_staff (merchant_id) WHERE role = 'owner';

CREATE TABLE reviews (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  merchant_id uuid NOT NULL REFERENCES merchants,
  user_id uuid NOT NULL REFERENCES users,
  stars integer NOT NULL CHECK (stars BETWEEN 1 AND 5),
  sub_scores jsonb NOT NULL,
  text text NOT NULL CHECK (char_length(text) BETWEEN 15 AND 2000),
  spend integer CHECK (spend > 0),
  status text NOT NULL DEFAULT 'pending' CHECK (status IN ('pending', 'published', 'rejected')),
  rejection_reason text,
  revision integer NOT NULL DEFAULT 1,
  created_at timestamptz NOT NULL,
  CHECK ((status = 'rejected') = (rejection_reason IS NOT NULL))
);
CREATE INDEX ON reviews (merchant_id, created_at, id) WHERE status = 'published';
CREATE INDEX ON reviews (created_at, id) WHERE status = 'pending';
CREATE INDEX ON reviews (user_id, created_at, id);

-- Separate from reviews, because a cooldown outlives a deleted review and a deleted account.
CREATE TABLE review_cooldowns (
  auth_subject text NOT NULL,
  subject_id uuid NOT NULL,
  ends_at timestamptz NOT NULL,
  PRIMARY KEY (auth_subject, subject_id)
);
