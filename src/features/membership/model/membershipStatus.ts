import type {User} from '../../../shared/api';

export function getMembershipStatus({
  isMember,
  memberNumber,
}: User): 'active' | 'lapsed' | 'free' {
  if (isMember) {
    return 'active';
  }
  return memberNumber === null ? 'free' : 'lapsed';
}
