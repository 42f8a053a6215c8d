-- Up Migration

CREATE TABLE profiles (
  account_id uuid PRIMARY KEY REFERENCES accounts ON DELETE CASCADE,
  concerns text[] NOT NULL DEFAULT '{}',
  causes text[] NOT NULL DEFAULT '{}',
  coach_id text REFERENCES coaches,
  timezone text NOT NULL DEFAULT 'UTC',
  reminders jsonb NOT NULL,
  health_connected boolean NOT NULL DEFAULT false,
  push_token text,
  -- In this file, updated_at is the device's time of the edit, not the server's time of the write.
  updated_at timestamptz
);

CREATE TABLE check_ins (
  account_id uuid NOT NULL REFERENCES accounts ON DELETE CASCADE,
  id uuid NOT NULL,
  revision bigint NOT NULL,
  at timestamptz NOT NULL,
  updated_at timestamptz NOT NULL,
  local_date date NOT NULL,
  mood smallint NOT NULL CHECK (mood BETWEEN 1 AND 5),
  stress smallint NOT NULL CHECK (stress BETWEEN 1 AND 5),
  source text NOT NULL CHECK (source IN ('home', 'postClass')),
  PRIMARY KEY (account_id, id)
);

CREATE INDEX ON check_ins (account_id, revision);

CREATE TABLE sessions (
  account_id uuid NOT NULL REFERENCES accounts ON DELETE CASCADE,
  id uuid NOT NULL,
  revision bigint NOT NULL,
  started_at timestamptz NOT NULL,
  updated_at timestamptz NOT NULL,
  local_date date NOT NULL,
  watched_sec integer NOT NULL CHECK (watched_sec >= 0),
  mood_before smallint CHECK (mood_before BETWEEN 1 AND 5),
  mood_after smallint CHECK (mood_after BETWEEN 1 AND 5),
  completed boolean NOT NULL,
  class_id text NOT NULL REFERENCES classes,
  PRIMARY KEY (account_id, id)
);

CREATE INDEX ON sessions (account_id, revision);

CREATE TABLE favourites (
  account_id uuid NOT NULL REFERENCES accounts ON DELETE CASCADE,
  class_id text NOT NULL REFERENCES classes,
  added_at timestamptz NOT NULL,
  PRIMARY KEY (account_id, class_id)
);

CREATE TABLE series_progress (
  account_id uuid NOT NULL REFERENCES accounts ON DELETE CASCADE,
  series_id text NOT NULL REFERENCES series,
  started_at timestamptz NOT NULL,
  completed_days integer[] NOT NULL,
  state text NOT NULL CHECK (state IN ('active', 'completed', 'abandoned')),
  last_completed_date date,
  updated_at timestamptz NOT NULL,
  PRIMARY KEY (account_id, series_id)
);
