import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';

import type {Category} from '../../../shared/api';
import {useIsCompact} from '../../../shared/theme';
import {Card, Illustration, Text} from '../../../shared/ui';
import {useStyleSheet} from '../styles';
import {ReportLayout} from './ReportLayout';
import {type StartDateActions, StartDateChoices} from './StartDateChoices';

export function StartDatePrompt({
  category,
  ...actions
}: StartDateActions & {category: Category}): ReactElement {
  const {t} = useTranslation();
  const styles = useStyleSheet();
  const isCompact = useIsCompact();
  return (
    <ReportLayout
      category={category}
      header={
        <View style={styles.intro}>
          <Illustration
            sprite="chart-increasing"
            backgroundSprite="calendar"
            foregroundSprite="books"
            scale={isCompact ? 0.4 : 0.95}
          />
          <Text
            variant={isCompact ? 'small' : 'body'}
            color="onStage"
            align="center">
            {t('progress.intro')}
          </Text>
        </View>
      }>
      <Card>
        <Text role="heading" variant="subheading" style={styles.cardTitle}>
          {t('progress.startDate.question')}
        </Text>
        <StartDateChoices {...actions} />
      </Card>
    </ReportLayout>
  );
}
