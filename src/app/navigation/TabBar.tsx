import type {BottomTabBarProps} from '@react-navigation/bottom-tabs';
import type {Route} from '@react-navigation/native';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {Platform, View} from 'react-native';

import type {TabRoutes} from '../../shared/navigation';
import {defineStyles, maxFontScales} from '../../shared/theme';
import {Icon, type IconName, Text, Touchable} from '../../shared/ui';

type TabName = keyof TabRoutes;

const tabIcons: Record<TabName, {selected: IconName; idle: IconName}> = {
  Feed: {selected: 'cards', idle: 'cards-outline'},
  ProfileTab: {selected: 'account-circle', idle: 'account-circle-outline'},
  GuildsTab: {selected: 'shield-sword', idle: 'shield-sword-outline'},
};

export function TabBar({
  state,
  navigation,
  insets,
}: BottomTabBarProps): ReactElement {
  const styles = useStyleSheet();

  function selectTab(route: Route<string>, isSelected: boolean): void {
    // The selected tab's stack returns to its first screen on this event.
    navigation.emit({
      type: 'tabPress',
      target: route.key,
      canPreventDefault: true,
    });
    if (!isSelected) {
      navigation.navigate(route.name, route.params);
    }
  }

  return (
    <View role="tablist" style={[styles.bar, {paddingBottom: insets.bottom}]}>
      {state.routes.map((route, index) => (
        <Tab
          key={route.key}
          name={route.name as TabName}
          position={index + 1}
          tabCount={state.routes.length}
          isSelected={index === state.index}
          onPress={() => selectTab(route, index === state.index)}
        />
      ))}
    </View>
  );
}

interface TabProps {
  name: TabName;
  position: number;
  tabCount: number;
  isSelected: boolean;
  onPress: () => void;
}

function Tab({
  name,
  position,
  tabCount,
  isSelected,
  onPress,
}: TabProps): ReactElement {
  const {t} = useTranslation();
  const styles = useStyleSheet();
  const label = t(`navigation.${name}`);
  const color = isSelected ? 'primaryText' : 'textSecondary';
  return (
    <Touchable
      role="tab"
      aria-label={label}
      // iOS has no trait for the tab role, so VoiceOver needs it as text.
      aria-valuetext={Platform.select({
        ios: t('navigation.tabPosition', {position, tabCount}),
      })}
      aria-selected={isSelected}
      onPress={onPress}
      style={styles.tab}>
      <View style={[styles.indicator, isSelected && styles.selectedIndicator]}>
        <Icon
          name={tabIcons[name][isSelected ? 'selected' : 'idle']}
          size={23}
          color={color}
        />
      </View>
      <Text
        variant="caption"
        font={isSelected ? 'bold' : undefined}
        color={color}
        maxFontSizeMultiplier={maxFontScales.large}>
        {label}
      </Text>
    </Touchable>
  );
}

const useStyleSheet = defineStyles(({colors, spacing}) => ({
  bar: {
    flexDirection: 'row',
    paddingHorizontal: spacing.xl,
    borderTopWidth: 1,
    borderTopColor: colors.border,
    backgroundColor: colors.surface,
  },
  tab: {
    flex: 1,
    alignItems: 'center',
    gap: spacing.xxs,
    paddingTop: 6,
    paddingBottom: spacing.xxs,
  },
  indicator: {
    width: 60,
    height: 30,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: 15,
    backgroundColor: colors.surface,
  },
  selectedIndicator: {backgroundColor: colors.primarySoft},
}));
