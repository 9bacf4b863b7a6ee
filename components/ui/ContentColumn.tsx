import { clsx } from 'clsx';
import { View, type ViewProps } from 'react-native';

/** Applies the screen margin, and limits the width on tablets. */
export function ContentColumn({ className, ...viewProps }: ViewProps) {
    return <View className={clsx('w-full max-w-content self-center px-screenMargin', className)} {...viewProps} />;
}
