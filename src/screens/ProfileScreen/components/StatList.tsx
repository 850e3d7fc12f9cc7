import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';

import type {CategoryRating} from '../../../shared/api';
import {Icon, ListGroup, Text} from '../../../shared/ui';
import {useStyleSheet} from '../styles';
import {StatRow} from './StatRow';

export function StatList({ratings}: {ratings: CategoryRating[]}): ReactElement {
  const {t} = useTranslation();
  const styles = useStyleSheet();
  return (
    <>
      <ListGroup>
        {ratings.map(entry => (
          <StatRow key={entry.category} entry={entry} />
        ))}
      </ListGroup>
      {ratings.some(entry => entry.isProvisional) && (
        <View style={styles.footnote}>
          <Icon name="help-circle-outline" size={16} color="textSecondary" />
          <Text
            variant="caption"
            font="medium"
            color="textSecondary"
            style={styles.footnoteText}>
            {t('profile.provisional.explanation')}
          </Text>
        </View>
      )}
    </>
  );
}
