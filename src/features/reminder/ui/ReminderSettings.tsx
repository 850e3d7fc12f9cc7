import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';

import {ListGroup, ListRow, Notice, Switch} from '../../../shared/ui';
import {usePushPermission} from '../api/permissionQueries';
import {useReminderSetting} from '../hooks/useReminderSetting';
import {useHasScheduleFailed} from '../hooks/useReminderSync';
import {PermissionDeniedPanel} from './PermissionDeniedPanel';
import {PermissionRow} from './PermissionRow';
import {ReminderTimeRow} from './ReminderTimeRow';

export function ReminderSettings(): ReactElement {
  const {t} = useTranslation();
  const {time, setTime, setIsOn} = useReminderSetting();
  const permission = usePushPermission();
  const hasScheduleFailed = useHasScheduleFailed();
  const isOn = time !== null;
  const isDenied = permission === 'denied';

  return (
    <ListGroup title={t('reminder.groupTitle')}>
      <ListRow
        icon="bell-ring"
        tone="accent"
        title={t('reminder.title')}
        detail={isDenied ? t('reminder.deniedDetail') : t('reminder.detail')}
        isDisabled={isDenied}
        trailing={
          <Switch
            label={t('reminder.title')}
            isOn={isOn}
            isDisabled={isDenied}
            onChange={setIsOn}
          />
        }
      />
      {isOn && <ReminderTimeRow time={time} onChange={setTime} />}
      {permission && <PermissionRow permission={permission} />}
      {isDenied && <PermissionDeniedPanel />}
      {isOn && hasScheduleFailed && (
        <Notice
          tone="danger"
          message={t('reminder.scheduleFailed')}
          style={styles.notice}
        />
      )}
    </ListGroup>
  );
}

const styles = StyleSheet.create({notice: {borderRadius: 0}});
