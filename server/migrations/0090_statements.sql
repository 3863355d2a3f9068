ALTER TABLE order_units ADD paid_at timestamptz;
UPDATE order_units SET paid_at = orders.paid_at FROM orders WHERE orders.id = order_id;
ALTER TABLE order_units ALTER paid_at SET NOT NULL;

CREATE INDEX ON order_units (merchant_id, paid_at);
CREATE INDEX ON order_units (merchant_id, earned_at) WHERE earned_at IS NOT NULL;
CREATE INDEX ON order_units (merchant_id, refunded_at) WHERE refunded_at IS NOT NULL;
CREATE INDEX ON order_units (merchant_id) WHERE status = 'open';
CREATE INDEX ON vouchers (merchant_id, used_at) WHERE used_at IS NOT NULL;
