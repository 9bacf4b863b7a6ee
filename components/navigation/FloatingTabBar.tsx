import { clsx } from 'clsx';
import { Pressable, View } from 'react-native';

import { useIsSelecting } from '../../hooks/useItemSelection';
import { AppIcon } from '../ui/AppIcon';
import { AppText } from '../ui/AppText';
import { FloatingBar } from '../ui/FloatingBar';
import { FloatingPill } from '../ui/FloatingPill';
import { GradientFill } from '../ui/GradientFill';
import { gradients } from '../ui/themeTokens';
import type { TabRoutes } from './routeTypes';

const TABS = [
    { routeName: 'Inbox', icon: 'file-tray-outline', selectedIcon: 'file-tray' },
    { routeName: 'Done', icon: 'checkmark-circle-outline', selectedIcon: 'checkmark-circle' },
    { routeName: 'Settings', icon: 'settings-outline', selectedIcon: 'settings' },
] as const;

interface FloatingTabBarProps {
    selectedRouteName: string | undefined;
    onTabPress: (routeName: keyof TabRoutes) => void;
    onAddPress: () => void;
}

export function FloatingTabBar({ selectedRouteName, onTabPress, onAddPress }: FloatingTabBarProps) {
    // In multi-select mode the Inbox shows its action bar at this position.
    if (useIsSelecting()) return null;

    return (
        <FloatingBar position="bottom">
            <FloatingPill role="tablist">
                {TABS.map(({ routeName, icon, selectedIcon }) => {
                    const isSelected = routeName === selectedRouteName;
                    return (
                        <Pressable
                            key={routeName}
                            role="tab"
                            aria-label={routeName}
                            aria-selected={isSelected}
                            onPress={() => onTabPress(routeName)}
                            className={clsx(
                                'h-touch flex-row items-center gap-2 rounded-pill active:opacity-60',
                                isSelected ? 'bg-raised px-3.5' : 'px-3',
                            )}
                        >
                            <AppIcon
                                name={isSelected ? selectedIcon : icon}
                                color={isSelected ? 'accentText' : 'muted'}
                            />
                            {isSelected && <AppText variant="title">{routeName}</AppText>}
                        </Pressable>
                    );
                })}
            </FloatingPill>
            <FloatingPill>
                <Pressable
                    role="button"
                    aria-label="Add item"
                    onPress={onAddPress}
                    className="h-touch w-touch overflow-hidden rounded-pill p-[3px] active:opacity-70"
                >
                    <GradientFill colors={gradients.brand} direction="diagonal" />
                    <View className="flex-1 items-center justify-center rounded-pill bg-white">
                        <AppIcon name="add" size={26} color="background" />
                    </View>
                </Pressable>
            </FloatingPill>
        </FloatingBar>
    );
}
