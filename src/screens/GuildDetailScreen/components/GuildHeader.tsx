import {useNavigation} from '@react-navigation/native';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';

import {useGuildsQuery} from '../../../entities/guild';
import {GuildActionsButton} from '../../../features/guilds';
import type {Category, Guild} from '../../../shared/api';
import {joinDetails} from '../../../shared/format';
import {NavBar} from '../../../shared/ui';
import {CategoryBar} from './CategoryBar';
import {CategoryGlow} from './CategoryGlow';

interface GuildHeaderProps {
  guildId: string;
  /** Until it has loaded, the name and size come from the guild list. */
  guild: Guild | undefined;
  ratedCount: number | undefined;
  category: Category;
  onSelectCategory: (category: Category) => void;
}

export function GuildHeader({
  guildId,
  guild,
  ratedCount,
  category,
  onSelectCategory,
}: GuildHeaderProps): ReactElement {
  const {t} = useTranslation();
  const insets = useSafeAreaInsets();
  const navigation = useNavigation();
  const summary = useGuildsQuery().data?.find(({id}) => id === guildId);
  const count = guild?.roster.length ?? summary?.guildMemberCount;
  return (
    <View style={{paddingTop: insets.top}}>
      <CategoryGlow category={category} part="header" />
      <NavBar
        title={guild?.name ?? summary?.name}
        subtitle={joinDetails(
          count === undefined
            ? undefined
            : t('guilds.guildMemberCount', {count}),
          ratedCount === undefined
            ? undefined
            : t('guilds.leaderboard.ratedCount', {ratedCount}),
        )}
        trailing={guild && <GuildActionsButton guild={guild} />}
        onLeadingPress={navigation.goBack}
        isOnStage
      />
      <CategoryBar selectedCategory={category} onSelect={onSelectCategory} />
    </View>
  );
}
