import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';

import type {PushPermission} from '../../../shared/services';
import {spacing} from '../../../shared/theme';
import {Icon, ListRow, Text} from '../../../shared/ui';

const statusAppearances = {
  granted: {icon: 'check-circle', color: 'success'},
  denied: {icon: 'alert', color: 'warning'},
  undetermined: {icon: 'help-circle', color: 'textSecondary'},
} as const;

export function PermissionRow({
  permission,
}: {
  permission: PushPermission;
}): ReactElement {
  const {t} = useTranslation();
  const {icon, color} = statusAppearances[permission];
  const isDenied = permission === 'denied';
  return (
    <ListRow
      icon={isDenied ? 'bell-off' : 'message-badge'}
      tone={isDenied ? 'warning' : 'accent'}
      title={t('reminder.permission.title')}
      trailing={
        <View style={styles.status}>
          <Icon name={icon} size={17} color={color} />
          <Text variant="label" color={color} style={styles.label}>
            {t(`reminder.permission.${permission}`)}
          </Text>
        </View>
      }
    />
  );
}

const styles = StyleSheet.create({
  status: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    maxWidth: '42%',
    marginRight: spacing.xs,
  },
  label: {flexShrink: 1},
});
