import type {ReactElement, ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {defineStyles, maxFontScales} from '../../theme';
import {Text} from '../content/Text';
import {IconButton} from '../controls/IconButton';

const leadingButtons = {
  back: {icon: 'arrow-left', labelKey: 'common.back'},
  close: {icon: 'close', labelKey: 'common.close'},
  menu: {icon: 'menu', labelKey: 'common.openMenu'},
} as const;

export interface NavBarProps {
  leading?: keyof typeof leadingButtons;
  onLeadingPress: () => void;
  title?: string;
  subtitle?: string;
  /** A large title beside the button, for the first screen of a tab. */
  hasLargeTitle?: boolean;
  /** Usually an IconButton. */
  trailing?: ReactNode;
  isOnStage?: boolean;
}

export function NavBar({
  leading = 'back',
  onLeadingPress,
  title,
  subtitle,
  hasLargeTitle = false,
  trailing,
  isOnStage = false,
}: NavBarProps): ReactElement {
  const {t} = useTranslation();
  const styles = useStyleSheet();
  const {icon, labelKey} = leadingButtons[leading];
  const lineProps = {
    numberOfLines: 1,
    maxFontSizeMultiplier: maxFontScales.large,
    align: hasLargeTitle ? 'left' : 'center',
  } as const;
  return (
    <View style={styles.bar}>
      <IconButton
        icon={icon}
        label={t(labelKey)}
        onPress={onLeadingPress}
        isOnStage={isOnStage}
      />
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
