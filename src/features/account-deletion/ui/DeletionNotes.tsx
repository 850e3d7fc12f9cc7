import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';

import {useCurrentUser} from '../../../entities/user';
import {Notice, Text, TextLink, useOpenUrl} from '../../../shared/ui';
import {getSubscriptionsUrl} from '../../membership';

/** What outlasts the account. A lapsed subscription can still bill, so everyone gets the link. */
export function DeletionNotes(): ReactElement {
  const {t} = useTranslation();
  const openUrl = useOpenUrl();
  const {isMember} = useCurrentUser();
  const noteProps = {
    variant: 'small',
    color: 'textSecondary',
    align: 'center',
  } as const;

  return (
    <View>
      {isMember ? (
        <Notice
          tone="warning"
          message={t('settings.deletion.billingWarning')}
        />
      ) : (
        <Text {...noteProps}>{t('settings.deletion.billingNote')}</Text>
      )}
      <TextLink
        variant="label"
        color="primaryText"
        label={t('membership.manage')}
        onPress={() => openUrl(getSubscriptionsUrl())}
      />
      <Text {...noteProps}>{t('settings.deletion.guildNote')}</Text>
    </View>
  );
}
