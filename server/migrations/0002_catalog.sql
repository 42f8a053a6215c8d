-- Up Migration

-- One row. A publish locks it, advances updated_at, and stamps each row it writes with that value.
CREATE TABLE catalog_state (
  is_singleton boolean PRIMARY KEY DEFAULT true CHECK (is_singleton),
  updated_at timestamptz(3) NOT NULL
);

INSERT INTO catalog_state (updated_at) VALUES ('epoch');

CREATE TABLE coaches (
  id text PRIMARY KEY,
  sort_order bigint GENERATED ALWAYS AS IDENTITY,
  name text NOT NULL,
  specialty text NOT NULL,
  bio text NOT NULL,
  photo_url text NOT NULL,
  updated_at timestamptz NOT NULL
);

CREATE TABLE classes (
  id text PRIMARY KEY,
  sort_order bigint GENERATED ALWAYS AS IDENTITY,
  title text NOT NULL,
  coach_id text NOT NULL REFERENCES coaches,
  duration_sec integer NOT NULL,
  technique text NOT NULL,
  concerns text[] NOT NULL,
  causes text[] NOT NULL,
  video_path text NOT NULL,
  thumb_path text NOT NULL,
  captions_path text,
  is_free boolean NOT NULL,
  is_withdrawn boolean NOT NULL,
  published_at timestamptz NOT NULL,
  updated_at timestamptz NOT NULL
);

CREATE INDEX ON classes (video_path);
CREATE INDEX ON classes (updated_at);

CREATE TABLE series (
  id text PRIMARY KEY,
  sort_order bigint GENERATED ALWAYS AS IDENTITY,
  title text NOT NULL,
  description text NOT NULL,
  coach_id text NOT NULL REFERENCES coaches,
  class_ids text[] NOT NULL,
  is_withdrawn boolean NOT NULL,
  updated_at timestamptz NOT NULL
);
