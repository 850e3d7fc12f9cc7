import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {Ellipse, G, Path} from 'react-native-svg';

import type {User} from '../../../shared/api';
import {formatNumber} from '../../../shared/format';
import {defineStyles, useTheme} from '../../../shared/theme';
import {LinearFill, LogoMark, SvgCanvas, Text} from '../../../shared/ui';

interface MemberCardProps {
  user: Pick<User, 'displayName' | 'memberNumber'>;
  /** At 1, the card is 310 points wide. */
  scale: number;
}

const CARD_WIDTH = 310;
const CARD_HEIGHT = 190;
const ROSETTE_ANGLES = Array.from({length: 18}, (_, index) => index * 10);

// The card is a picture of fixed size, so its text ignores the system font size.
const textProps = {
  color: 'onGold',
  numberOfLines: 1,
  allowFontScaling: false,
} as const;

export function MemberCard({
  user: {displayName, memberNumber},
  scale,
}: MemberCardProps): ReactElement {
  const {t} = useTranslation();
  const {gradients} = useTheme();
  const styles = useStyleSheet();
  const headline =
    memberNumber === null
      ? t('membership.card.unnumbered')
      : t('membership.card.number', {memberNumber: formatNumber(memberNumber)});
  const hasShortNumber = memberNumber !== null && memberNumber < 1_000_000;

  return (
    <View
      accessible
      role="img"
      aria-label={t('membership.card.label', {headline})}
      style={[
        styles.bounds,
        {width: CARD_WIDTH * scale, height: CARD_HEIGHT * scale},
      ]}>
      <View style={[styles.frame, {transform: [{scale}, {rotate: '-5deg'}]}]}>
        <LinearFill gradient={gradients.goldFrame} angle={135} />
        <View style={styles.face}>
          <LinearFill gradient={gradients.goldCard} angle={115} />
          <Engraving />
          <LogoMark size={44} color="goldEngraving" style={styles.mark} />
          <Text variant="subheading" font="displayExtraBold" {...textProps}>
            {t('common.appName')}
          </Text>
          <View>
            <Text variant="overline" {...textProps}>
              {t('common.member')}
            </Text>
            <Text
              variant={hasShortNumber ? 'displayLarge' : 'display'}
              {...textProps}>
              {headline}
            </Text>
          </View>
          <Text variant="label" {...textProps}>
            {displayName}
          </Text>
        </View>
      </View>
    </View>
  );
}

function Engraving(): ReactElement {
  const {colors} = useTheme();
  return (
    <SvgCanvas viewBox="0 0 304 184" style={StyleSheet.absoluteFill}>
      <G fill="none" stroke={colors.goldEngraving} strokeOpacity={0.17}>
        {ROSETTE_ANGLES.map(angle => (
          <Ellipse
            key={angle}
            cx={268}
            cy={92}
            rx={112}
            ry={44}
            transform={`rotate(${angle} 268 92)`}
          />
        ))}
      </G>
      <Path d="M150 0h44L114 184H70Z" fill={colors.white} fillOpacity={0.2} />
    </SvgCanvas>
  );
}

const useStyleSheet = defineStyles(({radii, shadows, spacing}) => ({
  bounds: {alignItems: 'center', justifyContent: 'center'},
  frame: {
    width: CARD_WIDTH,
    height: CARD_HEIGHT,
    padding: 3,
    borderRadius: radii.card,
    overflow: 'hidden',
    boxShadow: shadows.floating,
  },
  face: {
    flex: 1,
    justifyContent: 'space-between',
    paddingHorizontal: 18,
    paddingVertical: spacing.lg,
    borderRadius: radii.card - 3,
    overflow: 'hidden',
  },
  mark: {position: 'absolute', left: 246, top: 73},
}));
