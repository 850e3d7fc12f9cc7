import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';

import type {RatingChange} from '../../../shared/api';
import {formatDelta} from '../../../shared/format';
import {AnimatedNumber, Card, Text} from '../../../shared/ui';
import {useStyleSheet} from '../styles';
import {ChangeRange} from './ChangeRange';

const verdictColors = {
  improved: 'success',
  no_clear_change: 'primaryText',
  dropped: 'danger',
} as const;

interface ChangeCardProps {
  verdict: keyof typeof verdictColors;
  change: RatingChange;
}

export function ChangeCard({verdict, change}: ChangeCardProps): ReactElement {
  const {t} = useTranslation();
  const styles = useStyleSheet();
  const color = verdictColors[verdict];
  return (
    <Card style={styles.card}>
      <View>
        <Text role="heading" variant="overline" color="textSecondary">
          {t('progress.change.title')}
        </Text>
        <View accessible style={styles.estimate}>
          <AnimatedNumber
            value={change.estimate}
            initialValue={0}
            format={formatDelta}
            variant="displayLarge"
            color={color}
          />
          <Text variant="strong">{t('progress.change.points')}</Text>
        </View>
      </View>
      <ChangeRange change={change} color={color} />
      <Text variant="small" color="textSecondary">
        {t('progress.change.range', {
          lowerBound: formatDelta(change.lowerBound),
          upperBound: formatDelta(change.upperBound),
        })}{' '}
        <Text variant="small" font="bold">
          {t(`progress.change.conclusions.${verdict}`)}
        </Text>
      </Text>
    </Card>
  );
}
