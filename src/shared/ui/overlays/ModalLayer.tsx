import {NavigationContext} from '@react-navigation/native';
import {
  useContext,
  useEffect,
  useId,
  type Dispatch,
  type ReactElement,
  type ReactNode,
  type SetStateAction,
} from 'react';
import {StatusBar, StyleSheet, View} from 'react-native';
import {Portal} from 'react-native-paper';
import {createRequiredContext} from '../../context';
import {useBackButton} from './useBackButton';

interface ModalStack {
  /** The active layers, lowest first. */
  layerIds: string[];
  setLayerIds: Dispatch<SetStateAction<string[]>>;
}

export const [ModalStackContext, useModalStack] =
  createRequiredContext<ModalStack>('ModalStackContext');

/** Adds a layer to the stack while `isActive`, and reports whether another covers it. */
function useIsCovered(isActive: boolean): boolean {
  const {layerIds, setLayerIds} = useModalStack();
  const layerId = useId();

  useEffect(() => {
    if (!isActive) {
      return;
    }
    setLayerIds(ids => [...ids, layerId]);
    return () => setLayerIds(ids => ids.filter(id => id !== layerId));
  }, [isActive, layerId, setLayerIds]);

  return layerIds.slice(0, -1).includes(layerId);
}

interface ModalLayerProps {
  /** False while the content animates out: the app behind it is usable again. */
  isActive?: boolean;
  /** Called by Android's back button and VoiceOver's escape gesture. */
  onDismiss: () => void;
  children: ReactNode;
}

/** Draws dark-backed content above the whole app, which it hides from screen readers. */
export function ModalLayer({
  isActive = true,
  onDismiss,
  children,
}: ModalLayerProps): ReactElement {
  // Paper renders a portal's children outside the navigator.
  const navigation = useContext(NavigationContext);
  const isCovered = useIsCovered(isActive);
  useBackButton(isActive, onDismiss);
  return (
    <Portal>
      <View
        role="dialog"
        aria-modal={isActive}
        aria-hidden={!isActive || isCovered}
        onAccessibilityEscape={onDismiss}
        style={isActive ? styles.active : styles.inactive}>
        {isActive && <StatusBar barStyle="light-content" />}
        <NavigationContext value={navigation}>{children}</NavigationContext>
      </View>
    </Portal>
  );
}

const styles = StyleSheet.create({
  active: {flex: 1, overflow: 'hidden'},
  inactive: {flex: 1, overflow: 'hidden', pointerEvents: 'none'},
});
