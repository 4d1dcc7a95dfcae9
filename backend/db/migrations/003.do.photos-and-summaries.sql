-- A row outlives its child, without an owner, until its file is gone.
CREATE TABLE IF NOT EXISTS photos (
  imageKey CHAR(36) PRIMARY KEY,
  childId CHAR(36),
  sent BOOLEAN NOT NULL DEFAULT FALSE,
  -- When a turn last set out to send it.
  heldAt DATETIME(3),
  createdAt DATETIME(3) NOT NULL,
  INDEX unsent (sent, createdAt),
  FOREIGN KEY (childId) REFERENCES children (id) ON DELETE SET NULL
) DEFAULT CHARSET = utf8mb4 COLLATE = utf8mb4_bin;

CREATE TABLE IF NOT EXISTS weekly_summaries (
  familyId CHAR(36) NOT NULL,
  weekStart DATE NOT NULL,
  -- Keyed by the child's id, so that a deleted child can be taken out.
  perChild JSON NOT NULL,
  PRIMARY KEY (familyId, weekStart),
  FOREIGN KEY (familyId) REFERENCES families (id) ON DELETE CASCADE
) DEFAULT CHARSET = utf8mb4 COLLATE = utf8mb4_bin;
