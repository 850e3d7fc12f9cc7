import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';

import {useCurrentUser} from '../../../entities/user';
import {getMembershipStatus, MemberCard} from '../../../features/membership';
import {formatRelativeDate} from '../../../shared/format';
import {maxFontScales, useIsCompact} from '../../../shared/theme';
import {useServerClock} from '../../../shared/time';
import {Text} from '../../../shared/ui';
import {useOfferStyles} from '../styles';
import {BenefitList} from './BenefitList';

export function OfferHero({hasBenefits}: {hasBenefits: boolean}): ReactElement {
  const {t} = useTranslation();
  const styles = useOfferStyles();
  const isCompact = useIsCompact();
  const clock = useServerClock();
  const user = useCurrentUser();
  const lapsedAt =
    getMembershipStatus(user) === 'lapsed' ? user.membershipExpiresAt : null;

  return (
    <View style={styles.hero}>
      <View style={styles.heroHeader}>
        <View style={styles.heroCard}>
          <MemberCard user={user} scale={isCompact ? 0.44 : 0.74} />
        </View>
        <View style={styles.heroTitles}>
          <Text
            variant="overline"
            color="gold"
            maxFontSizeMultiplier={maxFontScales.large}>
            {lapsedAt
              ? t('membership.offer.lapsedOverline', {
                  date: formatRelativeDate(t, lapsedAt, clock.now()),
                })
              : t('membership.offer.overline')}
          </Text>
          <Text
            role="heading"
            variant={isCompact ? 'title' : 'display'}
            color="onStage">
            {lapsedAt
              ? t('membership.offer.lapsedTitle')
              : t('membership.offer.title')}
          </Text>
        </View>
      </View>
      {hasBenefits && <BenefitList />}
    </View>
  );
}
