import {type ReactElement, useState} from 'react';

import {useCurrentUser} from '../../entities/user';
import {getMembershipStatus} from '../../features/membership';
import {ActiveMembership} from './components/ActiveMembership';
import {MemberWelcome} from './components/MemberWelcome';
import {Offer} from './components/Offer';

export function MembershipScreen(): ReactElement {
  const status = getMembershipStatus(useCurrentUser());
  // Only a membership that starts while the screen is open is celebrated.
  const [initialStatus] = useState(status);

  if (status !== 'active') {
    return <Offer />;
  }
  return initialStatus === 'active' ? (
    <ActiveMembership />
  ) : (
    <MemberWelcome isReturning={initialStatus === 'lapsed'} />
  );
}
