import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';

import type {PushPermission} from '../../../shared/services';
import {spacing, useHasLargeText} from '../../../shared/theme';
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
  const hasLargeText = useHasLargeText();
  const {icon, color} = statusAppearances[permission];
  const isDenied = permission === 'denied';
  const title = t('reminder.permission.title');
  const status = t(`reminder.permission.${permission}`);

  if (hasLargeText) {
    return <ListRow title={title} value={status} />;
  }
  return (
    <ListRow
      icon={isDenied ? 'bell-off' : 'message-badge'}
      tone={isDenied ? 'warning' : 'accent'}
      title={title}
      trailing={
        <View style={styles.status}>
          <Icon name={icon} size={17} color={color} />
          <Text variant="label" color={color} style={styles.label}>
            {status}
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
