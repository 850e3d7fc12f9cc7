import type {NativeStackScreenProps} from '@react-navigation/native-stack';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';

import {
  isGuildGone,
  useCoverageQuery,
  useGuildQuery,
  useLiveUpdates,
} from '../../entities/guild';
import {GuildGoneView, RowsSkeleton} from '../../features/guilds';
import type {RootRoutes} from '../../shared/navigation';
import {maxFontScales, useTheme} from '../../shared/theme';
import {
  CollapsingHeaderScreen,
  IconButton,
  QueryContent,
  Stage,
  Text,
} from '../../shared/ui';
import {CoverageCards} from './components/CoverageCards';
import {CoverageHeader} from './components/CoverageHeader';

export function GuildCoverageScreen({
  navigation,
  route,
}: NativeStackScreenProps<RootRoutes, 'GuildCoverage'>): ReactElement {
  const {guildId} = route.params;
  const {t} = useTranslation();
  const {colors, gradients} = useTheme();
  const guildName = useGuildQuery(guildId).data?.name;
  const query = useCoverageQuery(guildId);
  const title = t('guilds.coverage.title');
  useLiveUpdates(guildId);

  if (isGuildGone(query.error)) {
    return <GuildGoneView />;
  }
  return (
    <CollapsingHeaderScreen
      bar={{
        button: (
          <IconButton
            icon="arrow-left"
            label={t('common.back')}
            onPress={navigation.goBack}
            isOnStage
          />
        ),
        title,
        subtitle: guildName,
        gradient: gradients.headerBar,
      }}
      headerColor={colors.stageDark}
      backdrop={<Stage centerY={0.6} style={StyleSheet.absoluteFill} />}
      heading={
        <>
          <Text
            role="heading"
            variant="heading"
            color="onStage"
            maxFontSizeMultiplier={maxFontScales.large}>
            {title}
          </Text>
          <Text
            variant="caption"
            color="onStageSecondary"
            numberOfLines={1}
            maxFontSizeMultiplier={maxFontScales.large}>
            {guildName}
          </Text>
        </>
      }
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
