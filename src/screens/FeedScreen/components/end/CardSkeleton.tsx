import type {ReactElement} from 'react';
import {View} from 'react-native';

import {defineStyles, useTheme} from '../../../../shared/theme';
import {Card, LogoMark, Skeleton, SkeletonBlock} from '../../../../shared/ui';

export function CardSkeleton(): ReactElement {
  const {isCompact, radii} = useTheme();
  const styles = useStyleSheet();
  const discSize = isCompact ? 168 : 244;
  return (
    <Card kind="feed" style={styles.card}>
      <Skeleton style={styles.content}>
        <SkeletonBlock width={128} height={28} />
        <View style={styles.art}>
          <SkeletonBlock width={discSize} height={discSize} style={styles.disc}>
            <LogoMark size={discSize * 0.46} color="surface" />
          </SkeletonBlock>
        </View>
        <SkeletonBlock width={104} height={14} />
        <SkeletonBlock width={220} height={30} radius={10} />
        {!isCompact && (
          <SkeletonBlock width="86%" height={62} radius={radii.button} />
        )}
        <SkeletonBlock width={150} height={14} />
      </Skeleton>
    </Card>
  );
}

const FRAME_WIDTH = 5;

const useStyleSheet = defineStyles(({colors, radii, spacing}) => ({
  card: {flex: 1, padding: FRAME_WIDTH},
  content: {
    flex: 1,
    alignItems: 'center',
    gap: spacing.lg,
    paddingTop: spacing.lg,
    paddingBottom: spacing.xxxl,
    borderRadius: radii.sheet - FRAME_WIDTH,
    backgroundColor: colors.surfaceMuted,
  },
  art: {flex: 1, justifyContent: 'center'},
  disc: {alignItems: 'center', justifyContent: 'center'},
}));
