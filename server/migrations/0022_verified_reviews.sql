CREATE INDEX orders_verification_index ON orders (user_id, merchant_id) WHERE status = 'completed';

-- True when the user has a completed order at the merchant with at least 5.00 paid and not refunded.
CREATE FUNCTION has_verifying_order(buyer_id uuid, seller_id uuid) RETURNS boolean LANGUAGE sql STABLE AS $$
  SELECT EXISTS (
    SELECT FROM orders
    WHERE user_id = buyer_id AND merchant_id = seller_id AND status = 'completed'
      AND (SELECT sum(paid_amount) FROM order_units WHERE order_id = orders.id AND status = 'earned') >= 500)
$$;

CREATE FUNCTION recompute_verified_rating(seller_id uuid) RETURNS void LANGUAGE plpgsql AS $$
BEGIN
  -- Locking first gives the aggregate a snapshot that includes every earlier recomputation's reviews.
  PERFORM FROM merchants WHERE id = seller_id FOR NO KEY UPDATE;
  UPDATE review_statistics SET (verified_rating, verified_count) = (
    SELECT round(avg(stars), 1), count(*) FROM reviews
    WHERE merchant_id = seller_id AND status = 'published' AND is_verified)
  WHERE merchant_id = seller_id;
END $$;

CREATE FUNCTION update_review_verification(buyer_id uuid, seller_id uuid) RETURNS void LANGUAGE plpgsql AS $$
BEGIN
  -- The row locks serialize this function with moderation and with the buyer's other orders.
  PERFORM FROM reviews WHERE user_id = buyer_id AND merchant_id = seller_id ORDER BY id FOR NO KEY UPDATE;
  UPDATE reviews SET is_verified = NOT is_verified
  WHERE user_id = buyer_id AND merchant_id = seller_id AND is_verified <> has_verifying_order(buyer_id, seller_id);
  IF FOUND THEN
    PERFORM recompute_verified_rating(seller_id);
  END IF;
END $$;

CREATE FUNCTION verify_reviews_of_order() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
  PERFORM update_review_verification(NEW.user_id, NEW.merchant_id);
  RETURN NULL;
END $$;

CREATE FUNCTION verify_reviews_of_order_unit() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
  PERFORM update_review_verification(user_id, merchant_id) FROM orders WHERE id = NEW.order_id;
  RETURN NULL;
END $$;

-- Both triggers run inside COMMIT, when the order and its units have their final status.
CREATE CONSTRAINT TRIGGER verify_reviews AFTER UPDATE OF status ON orders DEFERRABLE INITIALLY DEFERRED
FOR EACH ROW WHEN ((OLD.status = 'completed') <> (NEW.status = 'completed'))
EXECUTE FUNCTION verify_reviews_of_order();

CREATE CONSTRAINT TRIGGER verify_reviews AFTER UPDATE OF status ON order_units DEFERRABLE INITIALLY DEFERRED
FOR EACH ROW WHEN (OLD.status = 'earned' AND NEW.status <> 'earned')
EXECUTE FUNCTION verify_reviews_of_order_unit();

SELECT update_review_verification(user_id, merchant_id) FROM reviews GROUP BY user_id, merchant_id;
