import type {ReactElement, ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
import {maxFontScales, spacing, useHasLargeText} from '../../theme';
import {Text} from '../content/Text';

export interface HeaderTitlesProps {
  title: string;
  subtitle?: string;
  /** A small graphic after the texts, omitted with large text. */
  trailing?: ReactNode;
}

const lineProps = {
  numberOfLines: 1,
  maxFontSizeMultiplier: maxFontScales.large,
};

/** The texts beside a dark header's button. */
export function HeaderTitles({
  title,
  subtitle,
  trailing,
}: HeaderTitlesProps): ReactElement {
  const hasLargeText = useHasLargeText();
  return (
    <View style={styles.row}>
      <View style={styles.texts}>
        <Text
          role="heading"
          variant="subheading"
          color="onStage"
          {...lineProps}>
          {title}
        </Text>
        {subtitle ? (
          <Text variant="caption" color="onStageSecondary" {...lineProps}>
            {subtitle}
          </Text>
        ) : null}
      </View>
      {!hasLargeText && trailing}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {flexDirection: 'row', alignItems: 'center', gap: spacing.sm},
  texts: {flex: 1},
});
