import { View } from 'react-native';
import type { DateTimeInputProps } from '../../services/interfaces/platformViews';

/** Exposes `value` as an ISO 8601 accessibility value. A fired 'change' event bubbles to the `onChange` prop. */
export function FakeDateTimeInput({ value }: DateTimeInputProps) {
    return <View testID="date-time-input" aria-valuetext={new Date(value).toISOString()} />;
}
