CREATE TABLE IF NOT EXISTS purchases (
  id CHAR(36) PRIMARY KEY,
  familyId CHAR(36) NOT NULL,
  platform ENUM('ios', 'android') NOT NULL,
  environment ENUM('production', 'sandbox') NOT NULL,
  -- What stays the same across renewals: Apple's original transaction id, Google's purchase token.
  storeTransactionId VARCHAR(2048) CHARACTER SET ascii COLLATE ascii_bin NOT NULL,
  productId VARCHAR(200) NOT NULL,
  status ENUM('active', 'expired', 'replaced') NOT NULL,
  expiresAt DATETIME(3) NOT NULL,
  -- When the store is asked next; NULL once the purchase can't come back.
  dueAt DATETIME(3),
  tries INT NOT NULL DEFAULT 0,
  UNIQUE one_family (platform, environment, storeTransactionId),
  INDEX due (dueAt),
  FOREIGN KEY (familyId) REFERENCES families (id) ON DELETE CASCADE
) DEFAULT CHARSET = utf8mb4 COLLATE = utf8mb4_bin;

-- A device belongs to a parent's sign-in, so signing out unregisters it.
CREATE TABLE IF NOT EXISTS devices (
  signInHash CHAR(64) PRIMARY KEY,
  platform ENUM('ios', 'android') NOT NULL,
  token VARCHAR(512) NOT NULL UNIQUE,
  FOREIGN KEY (signInHash) REFERENCES sign_ins (tokenHash) ON DELETE CASCADE
) DEFAULT CHARSET = utf8mb4 COLLATE = utf8mb4_bin;

-- The outbox. A row holds no words, which are chosen at sending, and goes once it is delivered.
CREATE TABLE IF NOT EXISTS notifications (
  id CHAR(36) PRIMARY KEY,
  familyId CHAR(36) NOT NULL,
  childId CHAR(36),
  sessionId CHAR(36),
  target JSON NOT NULL,
  dueAt DATETIME(3) NOT NULL,
  tries INT NOT NULL DEFAULT 0,
  createdAt DATETIME(3) NOT NULL,
  INDEX due (dueAt),
  FOREIGN KEY (familyId) REFERENCES families (id) ON DELETE CASCADE,
  FOREIGN KEY (childId) REFERENCES children (id) ON DELETE CASCADE,
  FOREIGN KEY (sessionId) REFERENCES sessions (id) ON DELETE CASCADE
) DEFAULT CHARSET = utf8mb4 COLLATE = utf8mb4_bin;

-- The devices that have accepted or refused a notification, so that a retry goes only to the rest.
CREATE TABLE IF NOT EXISTS deliveries (
  notificationId CHAR(36) NOT NULL,
  token VARCHAR(512) NOT NULL,
  accepted BOOLEAN NOT NULL,
  PRIMARY KEY (notificationId, token),
  FOREIGN KEY (notificationId) REFERENCES notifications (id) ON DELETE CASCADE
) DEFAULT CHARSET = utf8mb4 COLLATE = utf8mb4_bin;
