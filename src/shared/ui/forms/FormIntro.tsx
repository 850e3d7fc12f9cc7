import type {ReactElement, ReactNode} from 'react';
import {View} from 'react-native';
import type {SpriteName} from '../../../../assets/sprites';
import {defineStyles, useHasLargeText, useTheme} from '../../theme';
import {Headline} from '../content/Headline';
import {Sprite} from '../content/Sprite';
import {Disc} from '../graphics/Disc';
import {NAV_BAR_OVERLAP} from './FormScreen';
import {useIsKeyboardVisible} from './useIsKeyboardVisible';

interface FormIntroProps {
  /** A sprite, avatar or crest of about 72 points, centered on the disc. */
  art: ReactNode;
  /** A small sprite at the disc's lower right. */
  badgeSprite?: SpriteName;
  title: string;
  message: ReactNode;
}

/** The first child of a FormScreen. */
export function FormIntro({
  art,
  badgeSprite,
  title,
  message,
}: FormIntroProps): ReactElement {
  const {gradients, isCompact} = useTheme();
  const styles = useStyleSheet();
  const isKeyboardVisible = useIsKeyboardVisible();
  const hasLargeText = useHasLargeText();
  const isArtHidden = hasLargeText || (isCompact && isKeyboardVisible);
  return (
    <View style={[styles.intro, !isArtHidden && styles.withArt]}>
      {!isArtHidden && (
        <Disc size={104} gradient={gradients.disc}>
          {art}
          {badgeSprite && (
            <Sprite name={badgeSprite} size={42} style={styles.badge} />
          )}
        </Disc>
      )}
      <Headline title={title} message={message} />
    </View>
  );
}

const useStyleSheet = defineStyles(({formGutter, spacing}) => ({
  intro: {alignItems: 'center', gap: spacing.lg, marginBottom: formGutter},
  withArt: {marginTop: -NAV_BAR_OVERLAP},
  badge: {position: 'absolute', right: -2, bottom: 4},
}));
