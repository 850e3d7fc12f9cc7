import type {ReactElement} from 'react';
import {StyleSheet} from 'react-native';
import {Snackbar as PaperSnackbar, Portal} from 'react-native-paper';
import {createRequiredContext} from '../../context';
import {maxFontScales, radii, sizes} from '../../theme';
import {useAnnouncement} from '../feedback/useAnnouncement';

export interface SnackbarAction {
  label: string;
  onPress: () => void;
}

export type ShowSnackbar = (message: string, action?: SnackbarAction) => void;

/** `useSnackbar()` returns `showSnackbar`. A new message replaces the last. */
export const [SnackbarContext, useSnackbar] =
  createRequiredContext<ShowSnackbar>('SnackbarContext');

interface SnackbarProps {
  message: string;
  action?: SnackbarAction;
  onDismiss: () => void;
}

const TAB_BAR_CLEARANCE = 64;

export function Snackbar({
  message,
  action,
  onDismiss,
}: SnackbarProps): ReactElement {
  useAnnouncement(message);
  return (
    <Portal>
      <PaperSnackbar
        visible
        action={
          action && {
            ...action,
            contentStyle: styles.action,
            maxFontSizeMultiplier: maxFontScales.large,
          }
        }
        maxFontSizeMultiplier={maxFontScales.regular}
        duration={
          action ? PaperSnackbar.DURATION_MEDIUM : PaperSnackbar.DURATION_SHORT
        }
        onDismiss={onDismiss}
        wrapperStyle={styles.wrapper}
        style={styles.snackbar}>
        {message}
      </PaperSnackbar>
    </Portal>
  );
}

const styles = StyleSheet.create({
  action: {minHeight: sizes.touchTarget},
  wrapper: {bottom: TAB_BAR_CLEARANCE},
  snackbar: {borderRadius: radii.control, marginHorizontal: 16},
});
