import type {ReactElement} from 'react';
import {View, type ViewProps} from 'react-native';

import {defineStyles} from '../../../shared/theme';

interface CardRowProps extends ViewProps {
  isFirst: boolean;
  isLast: boolean;
}

/** A row of a virtualized list. The rows have no common parent, so each draws its part of the card. */
export function CardRow({
  isFirst,
  isLast,
  style,
  ...viewProps
}: CardRowProps): ReactElement {
  const styles = useStyleSheet();
  return (
    <View
      style={[
        styles.row,
        isFirst && styles.first,
        isLast && styles.last,
        style,
      ]}
      {...viewProps}
    />
  );
}

const useStyleSheet = defineStyles(({colors, gutter, isDark, radii}) => ({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    marginHorizontal: gutter,
    borderWidth: 1,
    borderTopWidth: 0,
    borderColor: isDark ? colors.border : colors.surfaceMuted,
    backgroundColor: colors.surface,
  },
  first: {
    borderTopWidth: 1,
    borderTopLeftRadius: radii.card,
    borderTopRightRadius: radii.card,
  },
  last: {
    borderBottomLeftRadius: radii.card,
    borderBottomRightRadius: radii.card,
  },
}));
