ALTER TABLE payment_attempts
  -- The buyer switched method, or the order was cancelled. The attempt is to be closed, and is never reused.
  ADD is_abandoned boolean NOT NULL DEFAULT false,
  ADD next_query_at timestamptz NOT NULL DEFAULT 'epoch';
DROP INDEX payment_attempts_order_id_method_idx;
CREATE UNIQUE INDEX ON payment_attempts (order_id) WHERE status = 'open' AND NOT is_abandoned;
CREATE INDEX ON payment_attempts (next_query_at) WHERE status = 'open';
CREATE INDEX ON payment_attempts (pay_ref) WHERE pay_ref IS NOT NULL;

-- A unit can be earned and later refunded, and a statement needs both times.
ALTER TABLE order_units RENAME settled_at TO earned_at;
ALTER TABLE order_units
  DROP CONSTRAINT order_units_check,
  ADD refunded_at timestamptz,
  ADD CHECK (status <> 'earned' OR earned_at IS NOT NULL),
  ADD CHECK ((status = 'refunded') = (refunded_at IS NOT NULL));

CREATE TABLE refunds (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  order_id uuid NOT NULL REFERENCES orders,
  trade_number text NOT NULL REFERENCES payment_attempts,
  -- The provider's idempotency key.
  refund_number text NOT NULL UNIQUE DEFAULT replace(gen_random_uuid()::text, '-', ''),
  -- Empty for a late or duplicate payment, which bought no unit.
  unit_indexes integer[] NOT NULL,
  amount integer NOT NULL CHECK (amount >= 0),
  reason text NOT NULL,
  status text NOT NULL DEFAULT 'pending' CHECK (status IN ('pending', 'succeeded', 'failed')),
  failure_code text,
  attempt_count integer NOT NULL DEFAULT 0,
  first_attempt_at timestamptz NOT NULL,
  next_attempt_at timestamptz NOT NULL,
  created_at timestamptz NOT NULL,
  succeeded_at timestamptz,
  CHECK ((status = 'failed') = (failure_code IS NOT NULL)),
  CHECK ((status = 'succeeded') = (succeeded_at IS NOT NULL))
);
CREATE INDEX ON refunds (order_id);
CREATE INDEX ON refunds (next_attempt_at) WHERE status = 'pending';
CREATE INDEX ON refunds (created_at, id) WHERE status = 'failed';

ALTER TABLE vouchers
  ADD subtitle text,
  -- Null for a deal voucher, which is refundable at any time.
  ADD refund_deadline timestamptz,
  ADD CHECK ((deal_id IS NULL) = (refund_deadline IS NOT NULL));
