import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';

import {Footnote, useGuildNavigation} from '../../../features/guilds';
import type {CategoryCoverage} from '../../../shared/api';
import {ListGroup, Text} from '../../../shared/ui';
import {partitionCoverage} from '../model/coverageSummary';
import {useStyleSheet} from '../styles';
import {LeaderRow} from './LeaderRow';
import {UncoveredCard} from './UncoveredCard';

interface CoverageCardsProps {
  guildId: string;
  coverage: CategoryCoverage[];
}

export function CoverageCards({
  guildId,
  coverage,
}: CoverageCardsProps): ReactElement {
  const {t} = useTranslation();
  const styles = useStyleSheet();
  const {openGuild} = useGuildNavigation();
  const {covered, uncovered} = partitionCoverage(coverage);
  return (
    <>
      {uncovered.length > 0 && <UncoveredCard categories={uncovered} />}
      {covered.length > 0 && (
        <ListGroup>
          <Text role="heading" variant="subheading" style={styles.leadersTitle}>
            {t('guilds.coverage.leadersTitle')}
          </Text>
          {covered.map(({category, leader}) => (
            <LeaderRow
              key={category}
              category={category}
              leader={leader}
              onPress={() => openGuild(guildId, category)}
            />
          ))}
        </ListGroup>
      )}
      {covered.some(({leader}) => leader.isProvisional) && (
        <Footnote text={t('profile.provisional.explanation')} />
      )}
    </>
  );
}
