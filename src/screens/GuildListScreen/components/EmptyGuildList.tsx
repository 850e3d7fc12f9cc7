import {useNavigation} from '@react-navigation/native';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';

import {Crest} from '../../../entities/guild';
import {categoryPalettes} from '../../../shared/theme';
import {Button, Card, Illustration, StateView} from '../../../shared/ui';
import {useStyleSheet} from '../styles';

export function EmptyGuildList(): ReactElement {
  const {t} = useTranslation();
  const styles = useStyleSheet();
  const navigation = useNavigation();
  return (
    <Card kind="feed" style={styles.emptyCard}>
      <StateView
        illustration={
          <Illustration sprite="trophy">
            <Crest name="A" size={84} style={styles.leftCrest} />
            <Crest
              name="Z"
              size={76}
              palette={categoryPalettes.medicine_and_health}
              patternIndex={2}
              style={styles.rightCrest}
            />
          </Illustration>
        }
        title={t('guilds.list.empty.title')}
        message={t('guilds.list.empty.message')}
        actions={
          <>
            <Button
              icon="plus"
              label={t('guilds.list.empty.create')}
              onPress={() => navigation.navigate('CreateGuild')}
            />
            <Button
              kind="secondary"
              icon="key-variant"
              label={t('guilds.list.empty.join')}
              onPress={() => navigation.navigate('JoinGuild')}
            />
          </>
        }
      />
    </Card>
  );
}
