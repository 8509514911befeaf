import { Portal, PortalProvider } from '@gorhom/portal';
import {
  createContext,
  useEffect,
  useId,
  useState,
  type Dispatch,
  type PropsWithChildren,
  type ReactElement,
  type SetStateAction,
} from 'react';
import { Keyboard, StyleSheet, View } from 'react-native';

import { useBackButton } from '@/src/hooks/useBackButton';
import { useRequiredContext } from '@/src/hooks/useRequiredContext';

/** The ids of the open overlays, from bottom to top. */
const OverlayStackContext = createContext<[string[], Dispatch<SetStateAction<string[]>>] | null>(
  null,
);

/** Draws the overlays of its descendants above `children`, which it then hides from screen readers. */
export function OverlayHost({ children }: PropsWithChildren): ReactElement {
  const [overlayIds, setOverlayIds] = useState<string[]>([]);
  return (
    <OverlayStackContext value={[overlayIds, setOverlayIds]}>
      <PortalProvider>
        <View aria-hidden={overlayIds.length > 0} collapsable={false} style={styles.content}>
          {children}
        </View>
      </PortalProvider>
    </OverlayStackContext>
  );
}

interface OverlayProps extends PropsWithChildren {
  /** False while the overlay animates out: touches then pass through it. */
  isOpen: boolean;
  /** Called for Android's back button and VoiceOver's escape gesture. */
  onClose: () => void;
}

/** The modal layer that holds a sheet or a dialog. */
export function Overlay({ isOpen, onClose, children }: OverlayProps): ReactElement {
  const id = useId();
  const [overlayIds, setOverlayIds] = useRequiredContext(OverlayStackContext, 'OverlayHost');
  const isTopmost = isOpen && overlayIds.at(-1) === id;

  useBackButton(isOpen, onClose);

  useEffect(() => {
    if (!isOpen) return undefined;
    Keyboard.dismiss();
    setOverlayIds((ids) => [...ids, id]);
    return () => {
      setOverlayIds((ids) => ids.filter((overlayId) => overlayId !== id));
      Keyboard.dismiss();
    };
  }, [id, isOpen, setOverlayIds]);

  return (
    <Portal>
      {/* The portal host renders its nodes as a list without keys. */}
      <View
        key={id}
        role="dialog"
        aria-modal={isTopmost}
        aria-hidden={!isTopmost}
        collapsable={false}
        onAccessibilityEscape={onClose}
        style={[StyleSheet.absoluteFill, !isOpen && styles.closing]}
      >
        {children}
      </View>
    </Portal>
  );
}

const styles = StyleSheet.create({
  content: { flex: 1 },
  closing: { pointerEvents: 'none' },
});
