-- Up Migration

-- The primary key is the store's identity, so a subscription belongs to one account at a time.
CREATE TABLE subscriptions (
  store text NOT NULL,
  subscription_id text NOT NULL,
  account_id uuid NOT NULL REFERENCES accounts ON DELETE CASCADE,
  product_id text NOT NULL,
  -- The store's verdict at the last successful check.
  is_active boolean NOT NULL,
  -- Null while the first payment is pending.
  expires_at timestamptz,
  next_check_at timestamptz NOT NULL,
  PRIMARY KEY (store, subscription_id),
  CHECK (expires_at IS NOT NULL OR NOT is_active)
);

CREATE INDEX ON subscriptions (account_id);
