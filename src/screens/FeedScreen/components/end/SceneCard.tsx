import type {ReactElement, ReactNode} from 'react';
import {Image, useWindowDimensions, View} from 'react-native';

import {sceneImages, type SceneName} from '../../../../../assets/scenes';
import {
  categoryPalettes,
  createFade,
  defineStyles,
  useTheme,
} from '../../../../shared/theme';
import {LinearFill} from '../../../../shared/ui';
import {PageScrollView} from '../pager/PageScrollView';
import {StageHeadline} from './StageHeadline';

interface SceneCardProps {
  scene: SceneName;
  title: string;
  message: string;
  children: ReactNode;
}

const SCENE_ASPECT_RATIO = 4 / 5;

/** The color into which every scene's bottom edge fades. */
const sceneColor = categoryPalettes.law_and_government.dark;

/** An illustrated end card. The illustration takes the height that the text leaves. */
export function SceneCard({
  scene,
  title,
  message,
  children,
}: SceneCardProps): ReactElement {
  const styles = useStyleSheet();
  const {gutter} = useTheme();
  const cardWidth = useWindowDimensions().width - 2 * gutter;
  const uncroppedArtHeight = cardWidth / SCENE_ASPECT_RATIO;
  return (
    <View style={styles.card}>
      <PageScrollView contentContainerStyle={styles.content}>
        <View aria-hidden style={styles.artArea}>
          <View style={[styles.art, {maxHeight: uncroppedArtHeight}]}>
            <Image source={sceneImages[scene]} style={styles.image} />
          </View>
          <LinearFill
            gradient={createFade(sceneColor, [0, 1])}
            style={styles.fade}
          />
        </View>
        <View style={styles.details}>
          <StageHeadline title={title} message={message} />
          {children}
        </View>
      </PageScrollView>
    </View>
  );
}

const useStyleSheet = defineStyles(
  ({gutter, isCompact, radii, shadows, spacing}) => ({
    card: {
      flex: 1,
      overflow: 'hidden',
      borderRadius: radii.sheet,
      backgroundColor: sceneColor,
      boxShadow: shadows.stageCard,
    },
    content: {flexGrow: 1},
    artArea: {
      flex: 1,
      minHeight: 120,
      overflow: 'hidden',
    },
    art: {
      position: 'absolute',
      width: '100%',
      // The image's faded bottom edge may reach under the title.
      height: '114%',
    },
    image: {width: '100%', height: '100%'},
    fade: {top: '82%', height: '19%'},
    details: {
      gap: isCompact ? spacing.sm : spacing.lg,
      paddingHorizontal: gutter,
      paddingBottom: isCompact ? spacing.md : spacing.xl,
    },
  }),
);
