import { useCloseScreen } from '../../hooks/useCloseScreen';
import type { RootScreenProps } from '../navigation/routeTypes';
import { ItemLoader } from '../viewer/ItemLoader';

export function ViewerScreen({ route }: RootScreenProps<'Viewer'>) {
    const { itemId } = route.params;
    const closeViewer = useCloseScreen();

    return <ItemLoader key={itemId} itemId={itemId} onFinished={closeViewer} onBack={closeViewer} />;
}
