import type { Settings } from '../../utils/settingsTypes';
import type { Connection } from './connection';

type SettingsRow = Omit<Settings, 'hasRequestedPermission'> & { hasRequestedPermission: number };

export type SettingsRepository = ReturnType<typeof createSettingsRepository>;

const SETTINGS_COLUMNS: (keyof Settings)[] = [
    'defaultExpiryDays',
    'afternoonTime',
    'tonightTime',
    'tomorrowTime',
    'weekendDay',
    'weekendTime',
    'lastPurgeAt',
    'hasRequestedPermission',
    'unreportedExpiredCount',
];

const SELECT_SQL = `SELECT ${SETTINGS_COLUMNS.join(', ')} FROM settings`;
const UPDATE_SQL = `UPDATE settings SET ${SETTINGS_COLUMNS.map((column) => `${column} = ?`).join(', ')}`;

export function createSettingsRepository({ database, writeMutex }: Connection) {
    async function selectSettings(): Promise<Settings> {
        const row = await database.getFirstAsync<SettingsRow>(SELECT_SQL, []);
        if (row === null) throw new Error('Table settings has no row');
        return { ...row, hasRequestedPermission: row.hasRequestedPermission === 1 };
    }

    /** Holds the write mutex, so that the result never includes an uncommitted change. */
    function readSettings(): Promise<Settings> {
        return writeMutex.runExclusive(selectSettings);
    }

    /** Returns the previous settings. */
    function updateSettings(changes: Partial<Settings>): Promise<Settings> {
        return writeMutex.runExclusive(async () => {
            const previousSettings = await selectSettings();
            const settings = { ...previousSettings, ...changes };
            const row: SettingsRow = { ...settings, hasRequestedPermission: Number(settings.hasRequestedPermission) };
            const values = SETTINGS_COLUMNS.map((column) => row[column]);
            await database.runAsync(UPDATE_SQL, values);
            return previousSettings;
        });
    }

    return { readSettings, updateSettings };
}
