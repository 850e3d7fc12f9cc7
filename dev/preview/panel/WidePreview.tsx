import {useState, type ReactElement} from 'react';
import {ScrollView, View} from 'react-native';

import {defineStyles} from '../../../src/shared/theme';
import {Button, Logo, Text} from '../../../src/shared/ui';
import {PhoneFrame} from '../../web/PhoneFrame';
import {DeviceSection} from './DeviceSection';
import {LoginsSection} from './LoginsSection';
import {ServerSection} from './ServerSection';
import {StoreSection} from './StoreSection';

/** The dev panel beside a phone-sized frame, in which this page shows the app alone. */
export function WidePreview(): ReactElement {
  const styles = useStyleSheet();
  const [phoneWindow, setPhoneWindow] = useState<Window>();
  return (
    <View style={styles.page}>
      <PhoneFrame url={location.href} onLoad={setPhoneWindow} />
      <View style={styles.panel}>
        <ScrollView contentContainerStyle={styles.content}>
          <View style={styles.header}>
            <Logo size={48} />
            <View style={styles.titles}>
              <Text role="heading" variant="title">
                Witmark
              </Text>
              <Text variant="small" color="textSecondary">
                Dev panel
              </Text>
            </View>
            <Button
              label="State gallery"
              kind="secondary"
              size="small"
              onPress={() => window.open('/gallery')}
            />
          </View>
          {phoneWindow && (
            <View style={styles.columns}>
              <View style={styles.column}>
                <LoginsSection phoneWindow={phoneWindow} />
                <ServerSection phoneWindow={phoneWindow} />
              </View>
              <View style={styles.column}>
                <DeviceSection phoneWindow={phoneWindow} />
                <StoreSection phoneWindow={phoneWindow} />
              </View>
            </View>
          )}
        </ScrollView>
      </View>
    </View>
  );
}

const useStyleSheet = defineStyles(({spacing}) => ({
  page: {flex: 1, flexDirection: 'row'},
  panel: {flex: 1.3, maxWidth: 840},
  content: {padding: spacing.xxl, gap: spacing.lg},
  header: {flexDirection: 'row', alignItems: 'center', gap: spacing.md},
  titles: {flex: 1},
  columns: {flexDirection: 'row', flexWrap: 'wrap', gap: spacing.lg},
  column: {flexGrow: 1, flexBasis: 300, gap: spacing.lg},
}));
