import {
    createContext,
    useContext,
    useId,
    useLayoutEffect,
    useState,
    type Dispatch,
    type ReactNode,
    type SetStateAction,
} from 'react';
import { Keyboard, View } from 'react-native';

type OverlaysById = Record<string, ReactNode>;

const SetOverlaysContext = createContext<Dispatch<SetStateAction<OverlaysById>> | null>(null);

interface OverlayProps {
    children: ReactNode;
}

interface LayerProps extends OverlayProps {
    isCovered: boolean;
}

/** A covered layer takes no screen reader or keyboard focus. */
function Layer({ isCovered, children }: LayerProps) {
    const focusProps = { 'aria-hidden': isCovered, inert: isCovered };
    return (
        <View className="absolute inset-0 overflow-hidden" collapsable={false} {...focusProps}>
            {children}
        </View>
    );
}

/**
 * Draws every mounted Overlay above `children`, newest on top. It replaces React Native's Modal,
 * which Android dismisses without an event when the capture activity closes.
 */
export function OverlayHost({ children }: OverlayProps) {
    const [overlaysById, setOverlaysById] = useState<OverlaysById>({});
    const overlays = Object.entries(overlaysById);
    return (
        <SetOverlaysContext value={setOverlaysById}>
            <Layer isCovered={overlays.length > 0}>{children}</Layer>
            {overlays.map(([overlayId, content], index) => (
                <Layer key={overlayId} isCovered={index < overlays.length - 1}>
                    {content}
                </Layer>
            ))}
        </SetOverlaysContext>
    );
}

/**
 * Renders a sheet or dialog in the OverlayHost. New props reach `children` one commit later,
 * so the state of a controlled text input must be inside `children`.
 */
export function Overlay({ children }: OverlayProps) {
    const overlayId = useId();
    const setOverlaysById = useContext(SetOverlaysContext);
    if (!setOverlaysById) throw new Error('Overlay requires an OverlayHost ancestor');

    useLayoutEffect(() => {
        setOverlaysById((overlaysById) => ({ ...overlaysById, [overlayId]: children }));
    }, [children, overlayId, setOverlaysById]);

    useLayoutEffect(() => {
        Keyboard.dismiss();
        return () =>
            setOverlaysById((overlaysById) =>
                Object.fromEntries(Object.entries(overlaysById).filter(([id]) => id !== overlayId)),
            );
    }, [overlayId, setOverlaysById]);

    return null;
}
