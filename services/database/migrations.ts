import type { Database } from '../interfaces/database';

/** The script at index N upgrades schema version N to N + 1. Never edit a released script: append one. */
const MIGRATION_SCRIPTS = [
    `CREATE TABLE items (
        id TEXT PRIMARY KEY NOT NULL,
        kind TEXT NOT NULL CHECK (kind IN ('link', 'text', 'image', 'pdf')),
        status TEXT NOT NULL CHECK (status IN ('active', 'completed', 'expired')),
        createdAt INTEGER NOT NULL,
        remindAt INTEGER NOT NULL,
        expiresAt INTEGER,
        notifiedAt INTEGER,
        completedAt INTEGER,
        snoozeCount INTEGER NOT NULL,
        notificationId TEXT,
        title TEXT NOT NULL,
        subtitle TEXT,
        sourceHost TEXT,
        thumbnailPath TEXT,
        thumbnailAttemptCount INTEGER NOT NULL DEFAULT 0,
        filePath TEXT,
        fileName TEXT,
        mimeType TEXT,
        fileSize INTEGER,
        -- Large columns come last: SQLite reads a row only up to the last selected column.
        url TEXT,
        normalizedUrl TEXT,
        searchText TEXT NOT NULL,
        text TEXT
    );
    CREATE INDEX itemsByRemindAt ON items (status, remindAt, id, notifiedAt, notificationId);
    CREATE INDEX itemsByCompletedAt ON items (status, completedAt DESC, id);
    CREATE INDEX itemsByExpiresAt ON items (status, expiresAt);
    CREATE INDEX itemsByNotificationId ON items (notificationId, status) WHERE notificationId IS NOT NULL;
    CREATE INDEX itemsByNormalizedUrl ON items (normalizedUrl, status, remindAt) WHERE normalizedUrl IS NOT NULL;
    CREATE INDEX itemsByFilePath ON items (filePath, thumbnailPath) WHERE filePath IS NOT NULL;

    CREATE TABLE settings (
        id INTEGER PRIMARY KEY CHECK (id = 1),
        defaultExpiryDays INTEGER DEFAULT 7,
        afternoonTime TEXT NOT NULL DEFAULT '15:00',
        tonightTime TEXT NOT NULL DEFAULT '20:00',
        tomorrowTime TEXT NOT NULL DEFAULT '09:00',
        weekendDay TEXT NOT NULL DEFAULT 'sat' CHECK (weekendDay IN ('sat', 'sun')),
        weekendTime TEXT NOT NULL DEFAULT '10:00',
        lastPurgeAt INTEGER NOT NULL DEFAULT 0,
        hasRequestedPermission INTEGER NOT NULL DEFAULT 0,
        unreportedExpiredCount INTEGER NOT NULL DEFAULT 0
    );
    INSERT INTO settings (id) VALUES (1);`,
];

export const LATEST_SCHEMA_VERSION = MIGRATION_SCRIPTS.length;

export async function migrateDatabase(database: Database, schemaVersion: number): Promise<void> {
    if (schemaVersion === LATEST_SCHEMA_VERSION) return;
    await database.withTransactionAsync(async () => {
        for (const script of MIGRATION_SCRIPTS.slice(schemaVersion)) await database.execAsync(script);
        await database.execAsync(`PRAGMA user_version = ${LATEST_SCHEMA_VERSION}`);
    });
}
