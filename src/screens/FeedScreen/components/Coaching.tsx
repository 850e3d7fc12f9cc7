import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {ScrollView, StyleSheet, View} from 'react-native';
import {Circle} from 'react-native-svg';

import {defineStyles, useTheme} from '../../../shared/theme';
import {
  Button,
  Entrance,
  IconTile,
  Sprite,
  SvgCanvas,
  Text,
} from '../../../shared/ui';

const tips = [
  {name: 'open', icon: 'gesture-double-tap'},
  {name: 'next', icon: 'gesture-swipe-up'},
  {name: 'previous', icon: 'gesture-swipe-down'},
] as const;

/** Darkens the screen behind the first card. */
export function CoachingScrim(): ReactElement {
  return <Entrance style={[StyleSheet.absoluteFill, useStyleSheet().scrim]} />;
}

/** Explains the gestures over the first card, which stays playable. */
export function Coaching({onDismiss}: {onDismiss: () => void}): ReactElement {
  const {t} = useTranslation();
  const {isCompact} = useTheme();
  const styles = useStyleSheet();
  return (
    <>
      <TapHint />
      <Entrance fromOffsetY={24} style={styles.panel}>
        <ScrollView bounces={false} contentContainerStyle={styles.tips}>
          <Text role="heading" variant={isCompact ? 'subheading' : 'heading'}>
            {t('feed.coaching.title')}
          </Text>
          {tips.map(({name, icon}) => (
            <View key={name} accessible style={styles.tip}>
              <IconTile icon={icon} tone="primary" size={isCompact ? 36 : 44} />
              <View style={styles.texts}>
                <Text variant={isCompact ? 'label' : 'strong'}>
                  {t(`feed.coaching.${name}.title`)}
                </Text>
                <Text
                  variant={isCompact ? 'caption' : 'small'}
                  font="medium"
                  color="textSecondary">
                  {t(`feed.coaching.${name}.detail`)}
                </Text>
              </View>
            </View>
          ))}
        </ScrollView>
        <Button
          label={t('feed.gotIt')}
          size={isCompact ? 'small' : 'regular'}
          onPress={onDismiss}
        />
      </Entrance>
    </>
  );
}

function TapHint(): ReactElement {
  const {colors} = useTheme();
  const styles = useStyleSheet();
  const paint = {fill: colors.white, stroke: colors.white};
  return (
    <View aria-hidden style={styles.hint}>
      <SvgCanvas viewBox="-70 -70 140 140" style={StyleSheet.absoluteFill}>
        <Circle
          {...paint}
          r={62}
          fillOpacity={0.1}
          strokeOpacity={0.5}
          strokeWidth={2}
        />
        <Circle {...paint} r={40} fillOpacity={0.22} strokeWidth={3} />
        <Circle {...paint} r={16} />
      </SvgCanvas>
      <Sprite
        name="backhand-index-pointing-up"
        size={112}
        rotation={-22}
        style={styles.hand}
      />
    </View>
  );
}

const useStyleSheet = defineStyles(
  ({colors, formGutter, gutter, isCompact, radii, shadows, spacing}) => ({
    scrim: {backgroundColor: colors.scrim},
    hint: {
      position: 'absolute',
      top: isCompact ? '11%' : '19%',
      alignSelf: 'center',
      width: 140,
      height: 140,
      transform: [{scale: isCompact ? 0.6 : 1}],
      pointerEvents: 'none',
    },
    hand: {position: 'absolute', left: 45, top: 64},
    panel: {
      position: 'absolute',
      left: 0,
      right: 0,
      bottom: 0,
      maxHeight: '70%',
      gap: isCompact ? spacing.md : spacing.xl,
      padding: formGutter,
      paddingBottom: gutter,
      borderTopLeftRadius: radii.sheet,
      borderTopRightRadius: radii.sheet,
      backgroundColor: colors.surface,
      boxShadow: shadows.sheet,
    },
    tips: {gap: isCompact ? spacing.sm : spacing.md},
    tip: {flexDirection: 'row', alignItems: 'center', gap: spacing.md},
    texts: {flex: 1},
  }),
);
