import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';

import {maxFontScales, spacing} from '../../../shared/theme';
import {Text, type TextProps} from '../../../shared/ui';
import {useAccount} from '../../session';
import {
  getGuildMemberName,
  type GuildMemberIdentity,
} from '../model/guildMemberName';

interface GuildMemberNameProps extends Pick<TextProps, 'variant' | 'color'> {
  guildMember: GuildMemberIdentity;
}

/** A name on one line. The user's own has a suffix, which is never truncated. */
export function GuildMemberName({
  guildMember,
  variant = 'strong',
  color,
}: GuildMemberNameProps): ReactElement {
  const {t} = useTranslation();
  const {userId} = useAccount();
  return (
    <View style={styles.line}>
      <Text
        variant={variant}
        color={color}
        numberOfLines={1}
        maxFontSizeMultiplier={maxFontScales.large}
        style={styles.name}>
        {getGuildMemberName(t, guildMember)}
      </Text>
      {guildMember.userId === userId && (
        <Text
          variant="label"
          color="primaryText"
          maxFontSizeMultiplier={maxFontScales.large}>
          {t('guilds.youSuffix')}
        </Text>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  line: {
    flexShrink: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
  },
  name: {flexShrink: 1},
});
