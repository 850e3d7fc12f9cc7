import type {ReactElement} from 'react';

import {ListGroup, ListRow} from '../../../src/shared/ui';
import {updateSettings} from '../settings';
import {ChoiceRow} from './ChoiceRow';
import {useShowError, type SectionProps} from './section';
import {usePreviewSettings} from './usePreviewSettings';

export function StoreSection({phoneWindow}: SectionProps): ReactElement {
  const showError = useShowError();
  const settings = usePreviewSettings();
  return (
    <ListGroup title="Store">
      <ChoiceRow
        title="Billing outcome"
        labels={{
          succeed: 'Succeed',
          cancel: 'Cancel',
          fail: 'Fail',
          unavailable: 'Unavailable',
        }}
        value={settings.billingOutcome}
        onChange={billingOutcome => updateSettings({billingOutcome})}
      />
      <ListRow
        icon="timer-sand-complete"
        tone="warning"
        title="Lapse the subscription"
        onPress={() =>
          phoneWindow.preview.services.billing
            .lapseSubscription()
            .catch(showError)
        }
      />
    </ListGroup>
  );
}
