import { Children, Fragment, isValidElement, type ReactNode } from 'react';
import { View } from 'react-native';

interface GroupedListProps {
    children: ReactNode;
}

/** A bordered card with a separator between its children. */
export function GroupedList({ children }: GroupedListProps) {
    const rows = Children.toArray(children).filter(isValidElement);
    return (
        <View className="overflow-hidden rounded-row border border-outline bg-card">
            {rows.map((row, index) => (
                <Fragment key={row.key}>
                    {index > 0 && <View className="h-px bg-outline" />}
                    {row}
                </Fragment>
            ))}
        </View>
    );
}
