export const EDITABLE_PRESETS = [
    { presetId: 'afternoon', settingName: 'afternoonTime' },
    { presetId: 'tonight', settingName: 'tonightTime' },
    { presetId: 'tomorrow', settingName: 'tomorrowTime' },
    { presetId: 'weekend', settingName: 'weekendTime' },
] as const;

export type EditablePreset = (typeof EDITABLE_PRESETS)[number];
