import dayjs from 'dayjs';
import { DAY_MS, HOUR_MS, MINUTE_MS } from '../../utils/durations';
import type { ItemSeed } from '../controls/devControlsTypes';
import { getDeviceTime } from '../runtime/deviceStore';
import { buildPhotoFile, buildSampleContent } from './sampleContents';
import { LAKE_SCENE } from './sampleScenes';

/** Returns the offset of `hour` o'clock, local time, `dayCount` days from today. */
function getOffsetToHour(dayCount: number, hour: number): number {
    const now = dayjs(getDeviceTime());
    return now.add(dayCount, 'day').hour(hour).startOf('hour').diff(now);
}

/** Two due items, of which one expires within a day, three upcoming items and three completed items. */
export async function buildSampleSeeds(): Promise<ItemSeed[]> {
    return [
        {
            content: await buildSampleContent('itinerary'),
            createdOffsetMs: -7 * DAY_MS + 9.25 * HOUR_MS,
            remindOffsetMs: getOffsetToHour(-1, 9),
        },
        {
            content: {
                text: 'https://longform.example/the-last-clock-menders',
                title: 'The last people who can mend a tower clock',
            },
            createdOffsetMs: -DAY_MS,
            remindOffsetMs: -20 * MINUTE_MS,
        },
        {
            content: { ...(await buildSampleContent('photo')), title: 'Print for the hallway' },
            createdOffsetMs: -15 * MINUTE_MS,
            remindOffsetMs: 45 * MINUTE_MS,
        },
        {
            content: await buildSampleContent('recipe'),
            createdOffsetMs: -3 * HOUR_MS,
            remindOffsetMs: getOffsetToHour(1, 9),
        },
        {
            content: {
                text: 'https://windowsill.example/herbs-for-dark-kitchens',
                title: 'Six herbs that like a dark kitchen',
            },
            createdOffsetMs: -2 * DAY_MS,
            remindOffsetMs: getOffsetToHour(3, 10),
        },
        {
            content: { text: 'https://spokes.example/fix-a-flat', title: 'Fix a flat tyre in ten minutes' },
            createdOffsetMs: -DAY_MS - 2 * HOUR_MS,
            remindOffsetMs: -HOUR_MS,
            completedOffsetMs: -35 * MINUTE_MS,
        },
        {
            content: {
                text: 'Questions for the electrician\nCan the oven share a circuit? How long is the power off?',
            },
            createdOffsetMs: -3 * DAY_MS,
            remindOffsetMs: getOffsetToHour(-1, 15),
            completedOffsetMs: getOffsetToHour(-1, 15) + 12 * MINUTE_MS,
        },
        {
            content: { files: [buildPhotoFile(LAKE_SCENE, 'IMG_2264.jpg')], title: 'View from the cabin' },
            createdOffsetMs: -5 * DAY_MS,
            remindOffsetMs: getOffsetToHour(-3, 20),
            completedOffsetMs: getOffsetToHour(-3, 20) + 48 * MINUTE_MS,
        },
    ];
}
