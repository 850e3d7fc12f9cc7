import type {NativeStackScreenProps} from '@react-navigation/native-stack';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';

import {
  isGuildGone,
  useCoverageQuery,
  useGuildQuery,
  useLiveUpdates,
} from '../../entities/guild';
import {GuildGoneView, RowsSkeleton} from '../../features/guilds';
import type {RootRoutes} from '../../shared/navigation';
import {CollapsingHeaderScreen, QueryContent} from '../../shared/ui';
import {CoverageCards} from './components/CoverageCards';
import {CoverageHeader} from './components/CoverageHeader';

export function GuildCoverageScreen({
  navigation,
  route,
}: NativeStackScreenProps<RootRoutes, 'GuildCoverage'>): ReactElement {
  const {guildId} = route.params;
  const {t} = useTranslation();
  const guildName = useGuildQuery(guildId).data?.name;
  const query = useCoverageQuery(guildId);
  useLiveUpdates(guildId);

  if (isGuildGone(query.error)) {
    return <GuildGoneView />;
  }
  return (
    <CollapsingHeaderScreen
      title={t('guilds.coverage.title')}
      subtitle={guildName}
      onLeadingPress={navigation.goBack}
      header={!query.isLoadingError && <CoverageHeader coverage={query.data} />}
      onRefresh={query.refetch}
      hasBottomInset>
      <QueryContent
        query={query}
        skeleton={<RowsSkeleton />}
        errorMessage={t('guilds.coverage.loadFailed')}>
        {coverage => <CoverageCards guildId={guildId} coverage={coverage} />}
      </QueryContent>
    </CollapsingHeaderScreen>
  );
}
