import { clsx } from 'clsx';
import type { Dayjs } from 'dayjs';
import { Pressable, View } from 'react-native';

import { AppText } from '../../components/ui/AppText';

interface DayCellProps {
    day: Dayjs;
    isSelected: boolean;
    isToday: boolean;
    disabled: boolean;
    onPress: () => void;
}

export function DayCell({ day, isSelected, isToday, disabled, onPress }: DayCellProps) {
    const unselectedColor = isToday ? 'accentText' : 'foreground';
    return (
        <Pressable
            role="button"
            aria-label={day.format('dddd D MMMM YYYY')}
            aria-pressed={isSelected}
            disabled={disabled}
            onPress={onPress}
            className={clsx(
                'flex-1 items-center justify-center rounded-pill active:opacity-60',
                disabled && 'opacity-30',
            )}
        >
            <View
                className={clsx(
                    'aspect-square w-full max-w-10 items-center justify-center rounded-pill',
                    isSelected ? 'bg-accentFill' : isToday && 'border border-accent/40',
                )}
            >
                <AppText
                    variant={isSelected || isToday ? 'title' : 'body'}
                    color={isSelected ? 'white' : unselectedColor}
                >
                    {day.date()}
                </AppText>
            </View>
        </Pressable>
    );
}
