import type {ReactElement, ReactNode} from 'react';
import {StyleSheet, View, type StyleProp, type ViewStyle} from 'react-native';
import {joinSentences} from '../../format';
import {radii, spacing, tones, useTheme} from '../../theme';
import {Icon, type IconName} from '../content/Icon';
import {Text} from '../content/Text';
import {useAnnouncement} from './useAnnouncement';

const defaultIcons = {
  danger: 'alert-circle',
  warning: 'alert',
  success: 'check-circle',
  primary: 'information',
  accent: 'information',
  neutral: 'information',
} satisfies Record<string, IconName>;

interface NoticeProps {
  tone: keyof typeof defaultIcons;
  title?: string;
  message?: string;
  icon?: IconName;
  style?: StyleProp<ViewStyle>;
  /** An action below the text. */
  children?: ReactNode;
}

/** An inline message. Screen readers announce one with the "danger" tone. */
export function Notice({
  tone,
  title,
  message,
  icon = defaultIcons[tone],
  style,
  children,
}: NoticeProps): ReactElement {
  const {colors} = useTheme();
  const {foreground, background} = tones[tone];
  const isAlert = tone === 'danger';
  useAnnouncement(isAlert ? joinSentences(title, message) : undefined);
  return (
    <View style={[styles.notice, {backgroundColor: colors[background]}, style]}>
      <View
        accessible
        role={isAlert ? 'alert' : undefined}
        style={styles.content}>
        <Icon name={icon} size={26} color={foreground} />
        <View style={styles.texts}>
          {title ? (
            <Text variant="strong" color={foreground}>
              {title}
            </Text>
          ) : null}
          {message ? <Text variant="small">{message}</Text> : null}
        </View>
      </View>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  notice: {
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
    borderRadius: radii.button,
  },
  content: {flexDirection: 'row', alignItems: 'center', gap: spacing.md},
  texts: {flex: 1},
});
