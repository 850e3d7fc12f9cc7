import {useMutation} from '@tanstack/react-query';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';

import type {Guild} from '../../../shared/api';
import {useServices} from '../../../shared/services';
import {Button, FieldError} from '../../../shared/ui';
import {createInvitationMessage} from '../model/invitationLink';

export function ShareCodeButton({guild}: {guild: Guild}): ReactElement {
  const {t} = useTranslation();
  const {shareSheet} = useServices();
  const sharing = useMutation({
    mutationFn: () => shareSheet.shareText(createInvitationMessage(t, guild)),
  });
  return (
    <View>
      <Button
        icon="export-variant"
        label={t('guilds.invitation.share')}
        onPress={sharing.mutate}
      />
      {/* Not a snackbar, which a sheet would cover. */}
      {sharing.isError && (
        <FieldError title={t('guilds.invitation.shareFailed')} />
      )}
    </View>
  );
}
