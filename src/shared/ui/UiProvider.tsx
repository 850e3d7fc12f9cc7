import {
  useCallback,
  useMemo,
  useState,
  type ComponentProps,
  type ReactElement,
  type ReactNode,
} from 'react';
import {StyleSheet, View} from 'react-native';
import {PaperProvider} from 'react-native-paper';
import {createPaperTheme, useTheme} from '../theme';
import {Icon, type IconName} from './content/Icon';
import {ModalStackContext} from './overlays/ModalLayer';
import {
  Snackbar,
  SnackbarContext,
  type ShowSnackbar,
  type SnackbarAction,
} from './overlays/Snackbar';

interface SnackbarEntry {
  id: number;
  message: string;
  action?: SnackbarAction;
}

const paperSettings: ComponentProps<typeof PaperProvider>['settings'] = {
  icon: ({name, size, color}) => (
    <Icon name={name as IconName} size={size} tint={color} />
  ),
};

/**
 * Hosts sheets and the snackbar. Their content renders here, so every provider
 * that it uses must be above this one.
 */
export function UiProvider({children}: {children: ReactNode}): ReactElement {
  const theme = useTheme();
  const paperTheme = useMemo(() => createPaperTheme(theme), [theme]);
  const [layerIds, setLayerIds] = useState<string[]>([]);
  const modalStack = useMemo(() => ({layerIds, setLayerIds}), [layerIds]);
  const [snackbar, setSnackbar] = useState<SnackbarEntry | null>(null);
  const showSnackbar = useCallback<ShowSnackbar>((message, action) => {
    setSnackbar(previous => ({id: (previous?.id ?? 0) + 1, message, action}));
  }, []);

  return (
    <SnackbarContext value={showSnackbar}>
      <ModalStackContext value={modalStack}>
        <PaperProvider theme={paperTheme} settings={paperSettings}>
          <View
            aria-hidden={layerIds.length > 0}
            collapsable={false}
            style={styles.app}>
            {children}
          </View>
          {snackbar && (
            <Snackbar
              key={snackbar.id}
              message={snackbar.message}
              action={snackbar.action}
              onDismiss={() => setSnackbar(null)}
            />
          )}
        </PaperProvider>
      </ModalStackContext>
    </SnackbarContext>
  );
}

const styles = StyleSheet.create({
  app: {flex: 1},
});
