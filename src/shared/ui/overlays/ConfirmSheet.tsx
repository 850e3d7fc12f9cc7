import type {ReactElement, ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {defineStyles, useIsCompact} from '../../theme';
import {Headline} from '../content/Headline';
import type {IconName} from '../content/Icon';
import {IconTile} from '../content/IconTile';
import {Button} from '../controls/Button';
import {Notice} from '../feedback/Notice';
import {BottomSheet} from './BottomSheet';

interface ConfirmSheetProps {
  isVisible: boolean;
  icon: IconName;
  tone?: 'danger' | 'primary';
  title: string;
  message?: string;
  confirmLabel: string;
  cancelLabel?: string;
  onConfirm: () => void;
  onDismiss: () => void;
  /** Shows a spinner and keeps the sheet open, so that a failure is seen. */
  isConfirming?: boolean;
  /** Why the last confirmation failed. */
  errorMessage?: string | null;
  /** Details between the message and the buttons. */
  children?: ReactNode;
}

export function ConfirmSheet({
  isVisible,
  icon,
  tone = 'danger',
  title,
  message,
  confirmLabel,
  cancelLabel,
  onConfirm,
  onDismiss,
  isConfirming = false,
  errorMessage,
  children,
}: ConfirmSheetProps): ReactElement {
  const {t} = useTranslation();
  const styles = useStyleSheet();
  const isCompact = useIsCompact();

  function handleDismiss(): void {
    if (!isConfirming) {
      onDismiss();
    }
  }

  return (
    <BottomSheet
      isVisible={isVisible}
      onDismiss={handleDismiss}
      footer={
        <>
          {errorMessage ? (
            <Notice tone="danger" message={errorMessage} />
          ) : null}
          <Button
            kind={tone}
            label={confirmLabel}
            isLoading={isConfirming}
            onPress={onConfirm}
          />
          <Button
            kind="secondary"
            label={cancelLabel ?? t('common.cancel')}
            isDisabled={isConfirming}
            onPress={onDismiss}
          />
        </>
      }>
      <View style={styles.content}>
        <View style={styles.icon}>
          <IconTile icon={icon} tone={tone} size={isCompact ? 48 : 64} />
        </View>
        <Headline title={title} message={message} />
        {children}
      </View>
    </BottomSheet>
  );
}

const useStyleSheet = defineStyles(({gutter, spacing}) => ({
  content: {gap: gutter, paddingVertical: spacing.xs},
  icon: {alignItems: 'center'},
}));
