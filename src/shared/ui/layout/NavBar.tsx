import type {ReactElement, ReactNode} from 'react';
import {View} from 'react-native';
import {defineStyles, maxFontScales} from '../../theme';
import {Text} from '../content/Text';
import {LeadingButton, type LeadingButtonProps} from './LeadingButton';

interface NavBarProps extends LeadingButtonProps {
  title?: string;
  subtitle?: string;
  /** A large title beside the button, for the first screen of a tab. */
  hasLargeTitle?: boolean;
  /** Usually an IconButton. */
  trailing?: ReactNode;
  isOnStage?: boolean;
}

export function NavBar({
  title,
  subtitle,
  hasLargeTitle = false,
  trailing,
  isOnStage = false,
  ...buttonProps
}: NavBarProps): ReactElement {
  const styles = useStyleSheet();
  const lineProps = {
    numberOfLines: 1,
    maxFontSizeMultiplier: maxFontScales.large,
    align: hasLargeTitle ? 'left' : 'center',
  } as const;
  return (
    <View style={styles.bar}>
      <LeadingButton {...buttonProps} isOnStage={isOnStage} />
      <View style={styles.titles}>
        {title ? (
          <Text
            role="heading"
            variant={hasLargeTitle ? 'title' : 'subheading'}
            color={isOnStage ? 'onStage' : 'text'}
            {...lineProps}>
            {title}
          </Text>
        ) : null}
        {subtitle ? (
          <Text
            variant="caption"
            color={isOnStage ? 'onStageSecondary' : 'textSecondary'}
            {...lineProps}>
            {subtitle}
          </Text>
        ) : null}
      </View>
      <View style={styles.trailing}>{trailing}</View>
    </View>
  );
}

const useStyleSheet = defineStyles(({gutter, sizes, spacing}) => ({
  bar: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    minHeight: sizes.header,
    paddingHorizontal: gutter,
  },
  titles: {flex: 1},
  trailing: {
    minWidth: sizes.iconButton,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
  },
}));
