import { useNavigation } from '@react-navigation/native';

/** The returned function is a no-op on an unfocused screen, because an action can finish after the user has left. */
export function useCloseScreen(): () => void {
    const navigation = useNavigation();
    return () => {
        if (navigation.isFocused()) navigation.goBack();
    };
}
