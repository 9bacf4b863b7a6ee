import { createTestContext } from '../test/support/createTestContext';

it('starts with the default settings', async () => {
    const { settingsService } = await createTestContext({ skipMaintenance: true });

    expect(settingsService.getSettings()).toEqual({
        defaultExpiryDays: 7,
        afternoonTime: '15:00',
        tonightTime: '20:00',
        tomorrowTime: '09:00',
        weekendDay: 'sat',
        weekendTime: '10:00',
        lastPurgeAt: 0,
        hasRequestedPermission: false,
        unreportedExpiredCount: 0,
    });
});

it('persists both of two concurrent updates', async () => {
    const context = await createTestContext();
    const { updateSettings } = context.settingsService;
    await Promise.all([updateSettings({ defaultExpiryDays: null }), updateSettings({ weekendDay: 'sun' })]);

    const { settingsService } = await context.relaunchApp();

    expect(settingsService.getSettings()).toMatchObject({ defaultExpiryDays: null, weekendDay: 'sun' });
});

it('notifies a listener of a change', async () => {
    const { settingsService } = await createTestContext();
    const listener = jest.fn();
    settingsService.subscribeToSettings(listener);

    await settingsService.updateSettings({ tonightTime: '21:00' });

    expect(listener).toHaveBeenCalledTimes(1);
});

it('returns the same object while no value changes', async () => {
    const { settingsService } = await createTestContext();
    const previousSettings = settingsService.getSettings();

    await settingsService.updateSettings({ tonightTime: '20:00' });

    expect(settingsService.getSettings()).toBe(previousSettings);
});

it('keeps the previous value when the write fails', async () => {
    const { settingsService, database } = await createTestContext();
    jest.spyOn(database, 'runAsync').mockRejectedValueOnce(new Error('disk I/O error'));

    await expect(settingsService.updateSettings({ tonightTime: '21:00' })).rejects.toThrow('disk I/O error');

    expect(settingsService.getSettings().tonightTime).toBe('20:00');
});

it('applies a new default expiry only to new items', async () => {
    const { settingsService, itemService, saveText } = await createTestContext();
    await saveText();

    await settingsService.updateSettings({ defaultExpiryDays: null });
    await saveText();

    expect(await itemService.listItemSummaries('active')).toMatchObject([
        { expiresAt: Date.parse('2027-01-20T10:00Z') },
        { expiresAt: null },
    ]);
});
