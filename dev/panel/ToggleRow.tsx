import { clsx } from 'clsx';
import { View } from 'react-native';

import type { IconAppearance } from '../../components/ui/AppIcon';
import { GroupedListRow } from '../../components/ui/GroupedListRow';

interface ToggleRowProps extends IconAppearance {
    label: string;
    isChecked: boolean;
    onChange: (isChecked: boolean) => void;
}

export function ToggleRow({ isChecked, onChange, ...rowProps }: ToggleRowProps) {
    const track = (
        <View
            className={clsx('w-10 rounded-pill p-0.5 transition-colors', isChecked ? 'bg-accentFill' : 'bg-subtle/40')}
        >
            <View
                className={clsx('h-5 w-5 rounded-pill bg-white transition-transform', isChecked && 'translate-x-4')}
            />
        </View>
    );
    return (
        <button
            role="switch"
            aria-checked={isChecked}
            onClick={() => onChange(!isChecked)}
            className="active:bg-raised"
        >
            <GroupedListRow {...rowProps} trailing={track} />
        </button>
    );
}
