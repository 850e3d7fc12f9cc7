import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';

import {useCurrentUser} from '../../../entities/user';
import {spacing} from '../../../shared/theme';
import {Notice, Text, TextLink, useOpenUrl} from '../../../shared/ui';
import {getSubscriptionsUrl} from '../../membership';

/** What outlasts the account. A lapsed subscription can still bill, so everyone gets the link. */
export function DeletionNotes(): ReactElement {
  const {t} = useTranslation();
  const openUrl = useOpenUrl();
  const {isMember} = useCurrentUser();
  const guildNote = t('settings.deletion.guildNote');

  return (
    <View>
      <Text variant="small" color="textSecondary" align="center">
        {isMember
          ? guildNote
          : `${guildNote} ${t('settings.deletion.billingNote')}`}
      </Text>
      {isMember && (
        <Notice
          tone="warning"
          message={t('settings.deletion.billingWarning')}
          style={styles.warning}
        />
      )}
      <TextLink
        variant="label"
        color="primaryText"
        label={t('membership.manage')}
        onPress={() => openUrl(getSubscriptionsUrl())}
      />
    </View>
  );
}

const styles = StyleSheet.create({warning: {marginTop: spacing.sm}});
