-- Up Migration

-- Every value that catalog_state.updated_at has had. A phone that sends any other as updatedSince
-- has synced with another database, or with this one before a backup was restored.
CREATE TABLE catalog_publishes (
  published_at timestamptz(3) PRIMARY KEY
);

INSERT INTO catalog_publishes SELECT updated_at FROM catalog_state;
