import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';

import {useGuildsQuery} from '../../../entities/guild';
import {isRated, useRatingsQuery} from '../../../entities/rating';
import {useCurrentUser} from '../../../entities/user';
import {formatNumber} from '../../../shared/format';
import {defineStyles, useIsCompact} from '../../../shared/theme';
import {Icon, type IconName, Text} from '../../../shared/ui';

/** What the deletion removes. A count that is zero or not loaded is left out. */
export function LossList(): ReactElement {
  const {t} = useTranslation();
  const styles = useStyleSheet();
  const {level, answered, memberNumber} = useCurrentUser();
  const ratingCount = useRatingsQuery().data?.filter(isRated).length ?? 0;
  const guildCount = useGuildsQuery().data?.length ?? 0;

  return (
    <View style={styles.list}>
      <Loss icon="chart-line">
        {ratingCount > 0
          ? t('settings.deletion.ratingLoss', {count: ratingCount, level})
          : t('settings.deletion.profileLoss', {level})}
      </Loss>
      {answered > 0 && (
        <Loss icon="history">
          {t('settings.deletion.answerLoss', {
            count: answered,
            answered: formatNumber(answered),
          })}
        </Loss>
      )}
      {guildCount > 0 && (
        <Loss icon="shield-sword">
          {t('settings.deletion.guildLoss', {count: guildCount})}
        </Loss>
      )}
      {memberNumber !== null && (
        <Loss icon="pound">
          {t('settings.deletion.memberNumberLoss', {
            memberNumber: formatNumber(memberNumber),
          })}
        </Loss>
      )}
    </View>
  );
}

interface LossProps {
  icon: IconName;
  children: string;
}

function Loss({icon, children}: LossProps): ReactElement {
  const styles = useStyleSheet();
  const isCompact = useIsCompact();
  return (
    <View style={styles.loss}>
      <Icon name={icon} size={isCompact ? 18 : 21} color="danger" />
      <Text
        variant={isCompact ? 'small' : 'body'}
        font="semiBold"
        style={styles.text}>
        {children}
      </Text>
    </View>
  );
}

const useStyleSheet = defineStyles(
  ({colors, gutter, isCompact, radii, spacing}) => ({
    list: {
      gap: isCompact ? spacing.xs : spacing.md,
      padding: gutter,
      borderRadius: radii.button,
      backgroundColor: colors.background,
    },
    loss: {flexDirection: 'row', alignItems: 'center', gap: spacing.md},
    text: {flex: 1},
  }),
);
