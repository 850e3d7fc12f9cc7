import {
  useNavigation,
  usePreventRemove,
  type NavigationAction,
} from '@react-navigation/native';
import {useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {Keyboard} from 'react-native';
import {ConfirmSheet} from '../overlays/ConfirmSheet';

/** While `hasChanges`, asks before any navigation removes the screen. */
export function DiscardGuard({
  hasChanges,
}: {
  hasChanges: boolean;
}): ReactElement {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const [blockedAction, setBlockedAction] = useState<NavigationAction | null>(
    null,
  );

  usePreventRemove(hasChanges, ({data}) => {
    Keyboard.dismiss();
    setBlockedAction(data.action);
  });

  function discardChanges(): void {
    if (blockedAction) {
      setBlockedAction(null);
      navigation.dispatch(blockedAction);
    }
  }

  return (
    <ConfirmSheet
      isVisible={blockedAction !== null}
      icon="pencil-off"
      title={t('common.discard.title')}
      message={t('common.discard.message')}
      confirmLabel={t('common.discard.confirm')}
      cancelLabel={t('common.discard.cancel')}
      onConfirm={discardChanges}
      onDismiss={() => setBlockedAction(null)}
    />
  );
}
