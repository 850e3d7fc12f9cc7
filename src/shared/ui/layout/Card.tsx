import type {ReactElement} from 'react';
import {View, type ViewProps} from 'react-native';
import {defineStyles} from '../../theme';

interface CardProps extends ViewProps {
  /** "feed" has the larger radius and shadow of a card that fills the screen. */
  kind?: 'list' | 'feed';
}

/** A rounded surface that clips its content. It has no padding. */
export function Card({
  kind = 'list',
  style,
  ...viewProps
}: CardProps): ReactElement {
  const styles = useStyleSheet();
  return <View style={[styles.card, styles[kind], style]} {...viewProps} />;
}

const useStyleSheet = defineStyles(({colors, radii, shadows}) => ({
  card: {backgroundColor: colors.surface, overflow: 'hidden'},
  list: {borderRadius: radii.card, boxShadow: shadows.card},
  feed: {borderRadius: radii.sheet, boxShadow: shadows.feedCard},
}));
