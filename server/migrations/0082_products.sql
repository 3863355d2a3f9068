CREATE TABLE products (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  brand text NOT NULL,
  name text NOT NULL,
  category text NOT NULL CHECK (category IN ('skincare', 'makeup', 'fragrance', 'hair_and_body')),
  -- The normalized brand and name.
  search_text text NOT NULL UNIQUE,
  rating numeric(2, 1) CHECK (rating BETWEEN 1 AND 5),
  review_count integer NOT NULL DEFAULT 0,
  created_at timestamptz NOT NULL
);
CREATE INDEX ON products (review_count DESC, id) WHERE review_count > 0;

ALTER TABLE reviews
  ALTER merchant_id DROP NOT NULL,
  ADD product_id uuid REFERENCES products,
  ADD CHECK (num_nonnulls(merchant_id, product_id) = 1);
CREATE INDEX reviews_product_index ON reviews (product_id, created_at, id) WHERE product_id IS NOT NULL;
CREATE INDEX reviews_product_feed_index ON reviews (created_at, id)
  WHERE product_id IS NOT NULL AND status = 'published';

-- A report about a product review has no merchant.
ALTER TABLE reports
  ALTER merchant_id DROP NOT NULL,
  ADD CHECK (merchant_id IS NOT NULL OR subject_type = 'review');
