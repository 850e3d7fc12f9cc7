import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';

import {useCurrentUser} from '../../../entities/user';
import {getMembershipStatus} from '../../../features/membership';
import {formatNumber} from '../../../shared/format';
import {defineStyles, useIsCompact} from '../../../shared/theme';
import {IconTile, Text} from '../../../shared/ui';

const benefitsByStatus = {
  free: [
    {icon: 'infinity', key: 'unlimited'},
    {icon: 'pound', key: 'numberOffered'},
  ],
  active: [
    {icon: 'infinity', key: 'limitRemoved'},
    {icon: 'pound', key: 'numberAssigned'},
  ],
  lapsed: [
    {icon: 'infinity', key: 'unlimited'},
    {icon: 'pound', key: 'numberKept'},
  ],
} as const;

export function BenefitList(): ReactElement {
  const {t} = useTranslation();
  const styles = useStyleSheet();
  const isCompact = useIsCompact();
  const user = useCurrentUser();
  const memberNumber = formatNumber(user.memberNumber ?? 0);

  return (
    <View style={styles.list}>
      {benefitsByStatus[getMembershipStatus(user)].map(({icon, key}) => (
        <View key={key} accessible style={styles.benefit}>
          <IconTile icon={icon} tone="gold" size={isCompact ? 32 : 40} />
          <View style={styles.texts}>
            <Text variant={isCompact ? 'label' : 'strong'} color="onStage">
              {t(`membership.benefits.${key}.title`, {memberNumber})}
            </Text>
            <Text
              variant={isCompact ? 'caption' : 'small'}
              font="medium"
              color="onStageSecondary">
              {t(`membership.benefits.${key}.message`)}
            </Text>
          </View>
        </View>
      ))}
    </View>
  );
}

const useStyleSheet = defineStyles(({isCompact, spacing}) => ({
  list: {gap: isCompact ? spacing.sm : spacing.md},
  benefit: {flexDirection: 'row', alignItems: 'center', gap: spacing.md},
  texts: {flex: 1},
}));
