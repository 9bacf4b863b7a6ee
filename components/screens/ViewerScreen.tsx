import type { RootScreenProps } from '../navigation/routeTypes';
import { ItemLoader } from '../viewer/ItemLoader';

export function ViewerScreen({ navigation, route }: RootScreenProps<'Viewer'>) {
    const { itemId } = route.params;

    // An action can finish after the user has already left the screen.
    function closeViewer() {
        if (navigation.isFocused()) navigation.goBack();
    }

    return <ItemLoader key={itemId} itemId={itemId} onFinished={closeViewer} onBack={closeViewer} />;
}
