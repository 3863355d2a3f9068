CREATE TABLE guides (
  id uuid PRIMARY KEY,
  section text NOT NULL CHECK (section IN ('wedding', 'family', 'overseas')),
  city_id integer NOT NULL REFERENCES cities,
  title text NOT NULL,
  subtitle text NOT NULL,
  cover_media_id uuid REFERENCES media,
  author_name text NOT NULL,
  author_title text NOT NULL,
  text text NOT NULL,
  is_published boolean NOT NULL,
  created_at timestamptz NOT NULL,
  updated_at timestamptz NOT NULL
);
CREATE INDEX ON guides (created_at, id);
CREATE INDEX ON guides (city_id, created_at, id) WHERE is_published;
CREATE INDEX ON guides (section, created_at, id) WHERE is_published;
CREATE INDEX ON guides (cover_media_id);

CREATE TABLE guide_entries (
  guide_id uuid NOT NULL REFERENCES guides ON DELETE CASCADE,
  merchant_id uuid NOT NULL REFERENCES merchants,
  sort_order integer NOT NULL,
  note text NOT NULL,
  venue jsonb,
  activity jsonb CHECK (activity -> 'minAge' <= activity -> 'maxAge'),
  PRIMARY KEY (guide_id, merchant_id),
  CHECK (venue IS NULL OR activity IS NULL)
);

CREATE TABLE rankings (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  city_id integer NOT NULL REFERENCES cities,
  kind text NOT NULL CHECK (kind IN ('stylist', 'designer')),
  title text NOT NULL,
  criteria text NOT NULL,
  ranked_on date NOT NULL,
  created_at timestamptz NOT NULL,
  UNIQUE (city_id, kind)
);
CREATE INDEX ON rankings (created_at, id);

CREATE TABLE ranking_entries (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  ranking_id uuid NOT NULL REFERENCES rankings ON DELETE CASCADE,
  merchant_id uuid NOT NULL REFERENCES merchants,
  rank integer NOT NULL CHECK (rank > 0),
  person_label text NOT NULL,
  specialty text NOT NULL,
  score numeric(4, 1) NOT NULL CHECK (score BETWEEN 0 AND 100),
  stars integer NOT NULL CHECK (stars BETWEEN 1 AND 5)
);
CREATE INDEX ON ranking_entries (ranking_id);
CREATE INDEX ON ranking_entries (merchant_id);
