-- DDL is not transactional, so every statement can run again after an interrupted start.
-- utf8mb4_bin is the one collation of both MySQL and MariaDB that keeps г and ґ apart.

CREATE TABLE IF NOT EXISTS families (
  id CHAR(36) PRIMARY KEY,
  ownerUserId CHAR(36) NOT NULL,
  familyCode CHAR(6) NOT NULL UNIQUE,
  locale ENUM('en', 'uk') NOT NULL,
  trialSessionsUsed INT NOT NULL DEFAULT 0,
  subscriptionStatus ENUM('trial', 'active', 'expired') NOT NULL DEFAULT 'trial',
  subscriptionExpiresAt DATETIME(3),
  inactivityDays INT NOT NULL,
  notifySessionEnd BOOLEAN NOT NULL DEFAULT TRUE,
  notifyInactivity BOOLEAN NOT NULL DEFAULT TRUE,
  notifyWeekly BOOLEAN NOT NULL DEFAULT TRUE,
  consentVersion INT,
  consentedAt DATETIME(3),
  weeklyDueAt DATETIME(3) NOT NULL,
  createdAt DATETIME(3) NOT NULL,
  INDEX weekly_due (weeklyDueAt)
) DEFAULT CHARSET = utf8mb4 COLLATE = utf8mb4_bin;

CREATE TABLE IF NOT EXISTS parents (
  userId CHAR(36) PRIMARY KEY,
  familyId CHAR(36) NOT NULL UNIQUE,
  displayName VARCHAR(30) NOT NULL,
  email VARCHAR(254),
  timezone VARCHAR(64) NOT NULL,
  FOREIGN KEY (familyId) REFERENCES families (id) ON DELETE CASCADE
) DEFAULT CHARSET = utf8mb4 COLLATE = utf8mb4_bin;

CREATE TABLE IF NOT EXISTS identities (
  provider ENUM('email', 'facebook') NOT NULL,
  account VARCHAR(254) NOT NULL,
  userId CHAR(36) NOT NULL,
  PRIMARY KEY (provider, account),
  FOREIGN KEY (userId) REFERENCES parents (userId) ON DELETE CASCADE
) DEFAULT CHARSET = utf8mb4 COLLATE = utf8mb4_bin;

CREATE TABLE IF NOT EXISTS email_codes (
  email VARCHAR(254) PRIMARY KEY,
  codeHash VARCHAR(200) NOT NULL,
  wrongTries INT NOT NULL DEFAULT 0,
  expiresAt DATETIME(3) NOT NULL,
  INDEX expiry (expiresAt)
) DEFAULT CHARSET = utf8mb4 COLLATE = utf8mb4_bin;

CREATE TABLE IF NOT EXISTS children (
  id CHAR(36) PRIMARY KEY,
  familyId CHAR(36) NOT NULL,
  name VARCHAR(30) NOT NULL,
  pinHash VARCHAR(200) NOT NULL,
  attemptLimit INT NOT NULL,
  grade INT,
  lessonLanguage CHAR(2),
  failedPinCount INT NOT NULL DEFAULT 0,
  lockedUntil DATETIME(3),
  lastStudiedAt DATETIME(3),
  -- Set by the inactivity alert and cleared by the next study, so that a lapse is told once.
  lapseReported BOOLEAN NOT NULL DEFAULT FALSE,
  createdAt DATETIME(3) NOT NULL,
  INDEX lapses (lapseReported, lastStudiedAt),
  FOREIGN KEY (familyId) REFERENCES families (id) ON DELETE CASCADE
) DEFAULT CHARSET = utf8mb4 COLLATE = utf8mb4_bin;

-- A parent's sign-in has no child.
CREATE TABLE IF NOT EXISTS sign_ins (
  tokenHash CHAR(64) PRIMARY KEY,
  familyId CHAR(36) NOT NULL,
  childId CHAR(36),
  expiresAt DATETIME(3) NOT NULL,
  INDEX expiry (expiresAt),
  FOREIGN KEY (familyId) REFERENCES families (id) ON DELETE CASCADE,
  FOREIGN KEY (childId) REFERENCES children (id) ON DELETE CASCADE
) DEFAULT CHARSET = utf8mb4 COLLATE = utf8mb4_bin;

-- A built-in subject has a key and no family.
CREATE TABLE IF NOT EXISTS subjects (
  id CHAR(36) PRIMARY KEY,
  position BIGINT NOT NULL AUTO_INCREMENT UNIQUE,
  familyId CHAR(36),
  builtInKey VARCHAR(20) UNIQUE,
  name VARCHAR(40) NOT NULL,
  FOREIGN KEY (familyId) REFERENCES families (id) ON DELETE CASCADE
) DEFAULT CHARSET = utf8mb4 COLLATE = utf8mb4_bin;

INSERT IGNORE INTO subjects (id, builtInKey, name) VALUES
  ('82648460-96a7-41a8-88bc-b2d8d3150312', 'mathematics', 'Mathematics'),
  ('07215582-baef-4c43-934a-02495021d365', 'english', 'English Language'),
  ('43f9a51e-a0af-4b46-a301-667076ce0061', 'biology', 'Biology'),
  ('cc67f396-42cb-42f0-a4e2-47d871ce51aa', 'geography', 'Geography'),
  ('221d128f-1156-4ed1-8ca5-df2fcb87d90b', 'reading', 'Reading'),
  ('e949a523-07ea-4e51-a5c8-f5904af8ec0b', 'physics', 'Physics'),
  ('1d9686fb-d075-4ca1-aedd-362d190c1681', 'chemistry', 'Chemistry'),
  ('722d0119-aba0-43a4-b690-5b57a458df89', 'economics', 'Economics');

CREATE TABLE IF NOT EXISTS hidden_subjects (
  familyId CHAR(36) NOT NULL,
  subjectId CHAR(36) NOT NULL,
  PRIMARY KEY (familyId, subjectId),
  FOREIGN KEY (familyId) REFERENCES families (id) ON DELETE CASCADE,
  FOREIGN KEY (subjectId) REFERENCES subjects (id) ON DELETE CASCADE
) DEFAULT CHARSET = utf8mb4 COLLATE = utf8mb4_bin;

-- A bucket is a keyed hash, so no address or id can be read from this table.
CREATE TABLE IF NOT EXISTS rate_limits (
  bucket CHAR(64) PRIMARY KEY,
  hits INT NOT NULL,
  resetsAt DATETIME(3) NOT NULL,
  INDEX expiry (resetsAt)
) DEFAULT CHARSET = utf8mb4 COLLATE = utf8mb4_bin;
