import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View, type StyleProp, type ViewStyle} from 'react-native';
import {formatNumber} from '../../format';
import {maxFontScales, radii, useTheme} from '../../theme';
import {Icon} from '../content/Icon';
import {Text} from '../content/Text';
import {LinearFill} from '../graphics/LinearFill';

interface MemberBadgeProps {
  memberNumber?: number | null;
  style?: StyleProp<ViewStyle>;
}

export function MemberBadge({
  memberNumber,
  style,
}: MemberBadgeProps): ReactElement {
  const {t} = useTranslation();
  const {gradients} = useTheme();
  return (
    <View style={[styles.badge, style]}>
      <LinearFill gradient={gradients.goldBadge} />
      <Icon name="star-four-points" size={11} color="onGold" />
      <Text
        variant="caption"
        font="bold"
        color="onGold"
        maxFontSizeMultiplier={maxFontScales.large}>
        {memberNumber
          ? t('common.memberWithNumber', {
              memberNumber: formatNumber(memberNumber),
            })
          : t('common.member')}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  badge: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 3,
    minHeight: 20,
    paddingLeft: 5,
    paddingRight: 7,
    borderRadius: radii.pill,
    overflow: 'hidden',
  },
});
