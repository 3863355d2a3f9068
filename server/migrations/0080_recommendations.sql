CREATE TABLE personalization_opt_outs (
  user_id uuid PRIMARY KEY REFERENCES users
);

CREATE TABLE recommendation_dismissals (
  user_id uuid NOT NULL REFERENCES users,
  merchant_id uuid NOT NULL REFERENCES merchants,
  PRIMARY KEY (user_id, merchant_id)
);

-- Derived data. It has no foreign key, which would lock merchant rows for the duration of a rebuild.
-- toast_tuple_target keeps both arrays in the row, so one page read returns a merchant's neighbors.
CREATE TABLE merchant_similarities (
  merchant_id uuid PRIMARY KEY,
  neighbor_ids uuid[] NOT NULL,
  similarities real[] NOT NULL,
  CHECK (cardinality(neighbor_ids) = cardinality(similarities))
) WITH (toast_tuple_target = 8160);
