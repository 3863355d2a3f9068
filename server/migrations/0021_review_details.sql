ALTER TABLE reviews
  ADD COLUMN media_ids uuid[] NOT NULL DEFAULT '{}' CHECK (cardinality(media_ids) <= 9),
  ADD COLUMN dishes text[] NOT NULL DEFAULT '{}' CHECK (cardinality(dishes) <= 5),
  ADD COLUMN is_anonymous boolean NOT NULL DEFAULT false,
  ADD COLUMN is_verified boolean NOT NULL DEFAULT false,
  ADD COLUMN helpful_count integer NOT NULL DEFAULT 0 CHECK (helpful_count >= 0);
CREATE INDEX ON reviews (user_id, merchant_id, created_at);
CREATE INDEX reviews_helpful_index ON reviews (merchant_id, helpful_count, created_at, id) WHERE status = 'published';
CREATE INDEX reviews_photos_index ON reviews (merchant_id, created_at, id)
  WHERE status = 'published' AND media_ids <> '{}';
CREATE INDEX reviews_verified_index ON reviews (merchant_id, created_at, id) INCLUDE (stars)
  WHERE status = 'published' AND is_verified;
CREATE INDEX reviews_critical_index ON reviews (merchant_id, created_at, id) WHERE status = 'published' AND stars <= 2;

CREATE TABLE review_votes (
  review_id uuid NOT NULL REFERENCES reviews ON DELETE CASCADE,
  user_id uuid NOT NULL REFERENCES users,
  PRIMARY KEY (review_id, user_id)
);
CREATE INDEX ON review_votes (user_id);

CREATE FUNCTION apply_review_vote() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
  UPDATE reviews SET helpful_count = helpful_count + CASE TG_OP WHEN 'INSERT' THEN 1 ELSE -1 END
  WHERE id = coalesce(NEW.review_id, OLD.review_id);
  RETURN NULL;
END $$;
CREATE TRIGGER apply_review_vote AFTER INSERT OR DELETE ON review_votes
FOR EACH ROW EXECUTE FUNCTION apply_review_vote();

CREATE TABLE review_replies (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  review_id uuid NOT NULL UNIQUE REFERENCES reviews ON DELETE CASCADE,
  -- The staff member who last wrote the text.
  user_id uuid NOT NULL REFERENCES users,
  text text NOT NULL CHECK (char_length(text) BETWEEN 1 AND 1000),
  removal_reason text,
  created_at timestamptz NOT NULL
);
CREATE INDEX ON review_replies (user_id);

-- Aggregates of published reviews, stored so that the cost of the merchant page is independent of their count.
CREATE TABLE review_statistics (
  merchant_id uuid PRIMARY KEY REFERENCES merchants,
  star_counts integer[] NOT NULL CHECK (cardinality(star_counts) = 5),
  ranked_dishes jsonb NOT NULL DEFAULT '[]',
  verified_rating numeric(2, 1) CHECK (verified_rating BETWEEN 1 AND 5),
  verified_count integer NOT NULL DEFAULT 0
);

INSERT INTO review_statistics (merchant_id, star_counts)
SELECT merchant_id, ARRAY[count(*) FILTER (WHERE stars = 1), count(*) FILTER (WHERE stars = 2),
  count(*) FILTER (WHERE stars = 3), count(*) FILTER (WHERE stars = 4), count(*) FILTER (WHERE stars = 5)]
FROM reviews WHERE status = 'published' GROUP BY merchant_id;
