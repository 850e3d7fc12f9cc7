import {useNavigation} from '@react-navigation/native';
import {useEffect} from 'react';
import {useDispatch, useSelector} from 'react-redux';

import {useServices} from '../../../shared/services';
import {parseInvitationLink} from '../model/invitationLink';
import {
  invitationOpened,
  invitationReceived,
  selectPendingCode,
} from '../model/invitationSlice';

/** Stores the code of each invitation link. Its component must stay mounted across sign-in. */
export function useInvitationListener(): void {
  const {links} = useServices();
  const dispatch = useDispatch();

  useEffect(() => {
    function receiveUrl(url: string | null): void {
      const code = url && parseInvitationLink(url);
      if (code) {
        dispatch(invitationReceived(code));
      }
    }

    links.getInitialUrl().then(receiveUrl);
    return links.subscribe(receiveUrl);
  }, [dispatch, links]);
}

/** Opens JoinGuild with the stored code. Call it where that route exists. */
export function useOpenPendingInvitation(): void {
  const navigation = useNavigation();
  const dispatch = useDispatch();
  const code = useSelector(selectPendingCode);

  useEffect(() => {
    if (code !== null) {
      navigation.navigate('JoinGuild', {code});
      dispatch(invitationOpened());
    }
  }, [code, dispatch, navigation]);
}
