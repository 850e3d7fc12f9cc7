import {useQueryClient} from '@tanstack/react-query';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';

import {invalidateGuilds} from '../../../entities/guild';
import {useIsOnline} from '../../../shared/lifecycle';
import {defineStyles, maxFontScales} from '../../../shared/theme';
import {Icon, Text, Touchable} from '../../../shared/ui';

/** Says that a live screen has stopped updating. A press refetches it. */
export function StaleDataBar({
  hasRefetchFailed,
}: {
  hasRefetchFailed: boolean;
}): ReactElement | null {
  const {t} = useTranslation();
  const styles = useStyleSheet();
  const queryClient = useQueryClient();
  const isOnline = useIsOnline();
  if (isOnline && !hasRefetchFailed) {
    return null;
  }
  const message = isOnline
    ? t('guilds.stale.failed')
    : t('guilds.stale.offline');
  return (
    <Touchable
      aria-label={message}
      onPress={() => invalidateGuilds(queryClient)}
      style={styles.bar}>
      <Icon
        name={isOnline ? 'refresh' : 'cloud-off-outline'}
        size={18}
        color="warning"
      />
      <Text
        variant="label"
        color="warning"
        maxFontSizeMultiplier={maxFontScales.large}
        style={styles.message}>
        {message}
      </Text>
    </Touchable>
  );
}

const useStyleSheet = defineStyles(({colors, gutter, sizes, spacing}) => ({
  bar: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    minHeight: sizes.touchTarget,
    paddingHorizontal: gutter,
    paddingVertical: spacing.xs,
    backgroundColor: colors.warningSoft,
  },
  message: {flexShrink: 1},
}));
