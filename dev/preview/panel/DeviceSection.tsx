import {useQuery} from '@tanstack/react-query';
import type {ReactElement} from 'react';

import {ListGroup, ListRow, Switch} from '../../../src/shared/ui';
import {updateSettings} from '../settings';
import {ChoiceRow} from './ChoiceRow';
import type {SectionProps} from './section';
import {usePreviewSettings} from './usePreviewSettings';

export function DeviceSection({phoneWindow}: SectionProps): ReactElement {
  const settings = usePreviewSettings();
  const {data: sharedMessage} = useQuery({
    queryKey: ['sharedMessage'],
    queryFn: () =>
      phoneWindow.preview.services.shareSheet.sharedMessages.at(-1) ?? null,
  });
  return (
    <ListGroup title="Phone">
      <ListRow
        icon="airplane"
        tone="warning"
        title="Offline"
        trailing={
          <Switch
            label="Offline"
            isOn={settings.isOffline}
            onChange={isOffline => updateSettings({isOffline})}
          />
        }
      />
      <ChoiceRow
        title="Notification permission"
        labels={{
          undetermined: 'Not asked',
          granted: 'Granted',
          denied: 'Denied',
        }}
        value={settings.pushPermission}
        onChange={pushPermission => updateSettings({pushPermission})}
      />
      <ListRow
        icon="share-variant"
        tone="success"
        title="Last shared message"
        detail={sharedMessage ?? 'Nothing shared yet'}
      />
      <ListRow
        icon="restart"
        title="Restart the app"
        onPress={() => phoneWindow.location.reload()}
      />
    </ListGroup>
  );
}
