import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';

import {joinSentences} from '../../../shared/format';
import {Notice, useAnnouncement} from '../../../shared/ui';
import {
  type CheckoutProblem,
  describeCheckoutProblem,
} from '../model/checkoutProblem';

export function CheckoutNotice({
  problem,
}: {
  problem: CheckoutProblem;
}): ReactElement {
  const {t} = useTranslation();
  const {tone, title, message} = describeCheckoutProblem(t, problem);
  // Notice announces only the "danger" tone itself.
  useAnnouncement(
    tone === 'danger' ? undefined : joinSentences(title, message),
  );
  return <Notice tone={tone} title={title} message={message} />;
}
