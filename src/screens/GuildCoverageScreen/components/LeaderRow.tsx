import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';

import {
  getGuildMemberName,
  GuildMemberAvatar,
  GuildMemberName,
} from '../../../entities/guild';
import {
  CategoryTile,
  formatRating,
  getTierForRating,
  TierLabel,
} from '../../../entities/rating';
import {formatNumber, joinSentences} from '../../../shared/format';
import {maxFontScales} from '../../../shared/theme';
import {Text, Touchable} from '../../../shared/ui';
import type {CoveredCategory} from '../model/coverageSummary';
import {useStyleSheet} from '../styles';

export function LeaderRow({
  category,
  leader,
  onPress,
}: CoveredCategory & {onPress: () => void}): ReactElement {
  const {t} = useTranslation();
  const styles = useStyleSheet();
  const categoryName = t(`categories.${category}`);
  return (
    <Touchable
      aria-label={joinSentences(
        categoryName,
        getGuildMemberName(t, leader),
        formatNumber(leader.rating),
        leader.isProvisional ? t('profile.provisional.label') : undefined,
      )}
      onPress={onPress}
      style={styles.row}>
      <CategoryTile category={category} />
      <View style={styles.texts}>
        <Text
          variant="explanation"
          font="bold"
          maxFontSizeMultiplier={maxFontScales.large}>
          {categoryName}
        </Text>
        <View style={styles.leader}>
          <GuildMemberAvatar guildMember={leader} size={20} />
          <GuildMemberName
            guildMember={leader}
            variant="small"
            color="textSecondary"
          />
        </View>
      </View>
      <View style={styles.rating}>
        <Text
          variant="subheading"
          isTabular
          maxFontSizeMultiplier={maxFontScales.large}>
          {formatRating(t, leader)}
        </Text>
        <TierLabel tier={getTierForRating(leader.rating)} />
      </View>
    </Touchable>
  );
}
