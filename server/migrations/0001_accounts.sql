-- Up Migration

CREATE TABLE accounts (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  email text NOT NULL UNIQUE,
  created_at timestamptz NOT NULL,
  -- Advanced by each check-in or session write. The paged lists use it as their cursor.
  revision bigint NOT NULL DEFAULT 0
);

CREATE TABLE auth_tokens (
  token_hash bytea PRIMARY KEY,
  account_id uuid NOT NULL REFERENCES accounts ON DELETE CASCADE,
  last_used_at timestamptz NOT NULL
);

CREATE INDEX ON auth_tokens (account_id);

CREATE TABLE one_time_codes (
  email_hash text NOT NULL,
  purpose text NOT NULL CHECK (purpose IN ('signIn', 'deleteAccount')),
  code_hash text NOT NULL,
  attempt_count integer NOT NULL DEFAULT 0,
  expires_at timestamptz NOT NULL,
  PRIMARY KEY (email_hash, purpose)
);

-- rate-limiter-flexible dictates these columns and their order. expire is in epoch milliseconds.
CREATE TABLE rate_limits (
  key varchar(255) PRIMARY KEY,
  points integer NOT NULL DEFAULT 0,
  expire bigint
);
