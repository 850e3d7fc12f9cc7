import {useNavigation} from '@react-navigation/native';
import {type ReactElement, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {FlatList} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';

import licenseNotices from '../../../assets/licenses.json';
import {Card, ListRow, NavBar, Screen, Text} from '../../shared/ui';
import {type LicenseNotice, LicenseSheet} from './components/LicenseSheet';
import {useLicensesStyles} from './styles';

export function LicensesScreen(): ReactElement {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const styles = useLicensesStyles();
  const insets = useSafeAreaInsets();
  const [openNotice, setOpenNotice] = useState<LicenseNotice | null>(null);

  return (
    <Screen edges={['top']}>
      <NavBar
        title={t('settings.licenses.title')}
        onLeadingPress={navigation.goBack}
      />
      <FlatList
        data={licenseNotices}
        keyExtractor={notice => notice.name}
        contentContainerStyle={[styles.content, {paddingBottom: insets.bottom}]}
        ListHeaderComponent={
          <Text variant="small" color="textSecondary" style={styles.intro}>
            {t('settings.licenses.intro')}
          </Text>
        }
        renderItem={({item: notice}) => (
          <Card style={styles.entry}>
            <ListRow
              icon="license"
              tone="primary"
              title={notice.name}
              detail={notice.license}
              onPress={() => setOpenNotice(notice)}
            />
          </Card>
        )}
      />
      <LicenseSheet notice={openNotice} onDismiss={() => setOpenNotice(null)} />
    </Screen>
  );
}
