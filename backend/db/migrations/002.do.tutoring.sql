CREATE TABLE IF NOT EXISTS sessions (
  id CHAR(36) PRIMARY KEY,
  familyId CHAR(36) NOT NULL,
  childId CHAR(36) NOT NULL,
  subjectId CHAR(36) NOT NULL,
  status ENUM('active', 'finished') NOT NULL DEFAULT 'active',
  outcome ENUM('solved_alone', 'solved_with_hints', 'revealed', 'abandoned'),
  attemptCount INT NOT NULL DEFAULT 0,
  hintLevel INT NOT NULL DEFAULT 0,
  countedForTrial BOOLEAN NOT NULL DEFAULT FALSE,
  lessonLanguage CHAR(2) NOT NULL,
  region VARCHAR(3),
  -- What lists show, to the child too. NULL until a message is stored.
  question TEXT,
  flagged BOOLEAN NOT NULL DEFAULT FALSE,
  -- Cleared when the parent opens the safety alert.
  alertRaisedAt DATETIME(3),
  leaseHolder CHAR(36),
  leaseMessageId CHAR(36),
  leaseExpiresAt DATETIME(3),
  startedAt DATETIME(3) NOT NULL,
  lastActivityAt DATETIME(3) NOT NULL,
  endedAt DATETIME(3),
  INDEX family_history (familyId, endedAt),
  INDEX family_weeks (familyId, startedAt),
  INDEX family_alerts (familyId, alertRaisedAt),
  INDEX child_history (childId, endedAt),
  INDEX subject_history (subjectId, familyId, endedAt),
  INDEX child_subject_history (childId, subjectId, endedAt),
  INDEX idle (status, lastActivityAt),
  FOREIGN KEY (familyId) REFERENCES families (id) ON DELETE CASCADE,
  FOREIGN KEY (childId) REFERENCES children (id) ON DELETE CASCADE,
  FOREIGN KEY (subjectId) REFERENCES subjects (id) ON DELETE CASCADE
) DEFAULT CHARSET = utf8mb4 COLLATE = utf8mb4_bin;

-- Raised as each session ends, so that the Children list costs the same after years of use.
CREATE TABLE IF NOT EXISTS outcome_counts (
  childId CHAR(36) NOT NULL,
  outcome ENUM('solved_alone', 'solved_with_hints', 'revealed', 'abandoned') NOT NULL,
  sessions INT NOT NULL,
  PRIMARY KEY (childId, outcome),
  FOREIGN KEY (childId) REFERENCES children (id) ON DELETE CASCADE
) DEFAULT CHARSET = utf8mb4 COLLATE = utf8mb4_bin;

-- A table of its own, so that no query for a session can bring the answer along.
CREATE TABLE IF NOT EXISTS answer_keys (
  sessionId CHAR(36) PRIMARY KEY,
  content JSON NOT NULL,
  FOREIGN KEY (sessionId) REFERENCES sessions (id) ON DELETE CASCADE
) DEFAULT CHARSET = utf8mb4 COLLATE = utf8mb4_bin;

CREATE TABLE IF NOT EXISTS messages (
  sessionId CHAR(36) NOT NULL,
  position INT NOT NULL,
  id CHAR(36) NOT NULL,
  role ENUM('child', 'tutor') NOT NULL,
  text TEXT NOT NULL,
  imageKey CHAR(36),
  inputMode ENUM('text', 'photo', 'voice') NOT NULL DEFAULT 'text',
  judged ENUM('correct', 'incorrect', 'not_attempt'),
  claim TEXT,
  safety ENUM('ok', 'unsafe', 'self_harm', 'abuse') NOT NULL DEFAULT 'ok',
  language CHAR(2) NOT NULL,
  hintLevel INT,
  suggestedHintLevel INT NOT NULL DEFAULT 0,
  solution JSON,
  createdAt DATETIME(3) NOT NULL,
  PRIMARY KEY (sessionId, position),
  UNIQUE once (sessionId, id),
  FOREIGN KEY (sessionId) REFERENCES sessions (id) ON DELETE CASCADE
) DEFAULT CHARSET = utf8mb4 COLLATE = utf8mb4_bin;
