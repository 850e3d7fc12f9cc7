import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';

import {sizes} from '../../../shared/theme';
import {Icon, Touchable} from '../../../shared/ui';

export interface PageButtonProps {
  hasPreviousPage: boolean;
  hasNextPage: boolean;
  onTurnPage: (step: number) => void;
}

/** Shows that a card follows, and pages without a swipe. At the end it leads back. */
export function PageButton({
  hasPreviousPage,
  hasNextPage,
  onTurnPage,
}: PageButtonProps): ReactElement | null {
  const {t} = useTranslation();
  if (!hasPreviousPage && !hasNextPage) {
    return null;
  }
  const previousAction = {name: 'previous', label: t('feed.previousCard')};
  return (
    <Touchable
      aria-label={hasNextPage ? t('feed.nextCard') : previousAction.label}
      accessibilityActions={hasPreviousPage ? [previousAction] : []}
      onAccessibilityAction={() => onTurnPage(-1)}
      onPress={() => onTurnPage(hasNextPage ? 1 : -1)}
      style={styles.button}>
      <Icon
        name={hasNextPage ? 'chevron-up' : 'chevron-down'}
        size={24}
        color="textSecondary"
      />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    width: sizes.touchTarget,
    height: sizes.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
