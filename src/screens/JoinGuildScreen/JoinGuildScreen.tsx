import type {NativeStackScreenProps} from '@react-navigation/native-stack';
import type {ReactElement} from 'react';

import type {RootRoutes} from '../../shared/navigation';
import {JoinForm} from './components/JoinForm';

export function JoinGuildScreen({
  navigation,
  route,
}: NativeStackScreenProps<RootRoutes, 'JoinGuild'>): ReactElement {
  const invitationCode = route.params?.code;
  // The key restarts the form when another link arrives while it is open.
  return (
    <JoinForm
      key={invitationCode}
      invitationCode={invitationCode}
      onClose={navigation.goBack}
    />
  );
}
