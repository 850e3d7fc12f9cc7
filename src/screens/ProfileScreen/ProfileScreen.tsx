import {useQueryClient} from '@tanstack/react-query';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';

import {
  formatAnswered,
  invalidateRatings,
  useRatingsQuery,
} from '../../entities/rating';
import {invalidateStreak} from '../../entities/streak';
import {
  invalidateCurrentUser,
  useCurrentUser,
  UserAvatar,
} from '../../entities/user';
import {useOpenSideMenu} from '../../features/side-menu';
import {joinDetails} from '../../shared/format';
import {useIsCompact} from '../../shared/theme';
import {CollapsingHeaderScreen, QueryContent} from '../../shared/ui';
import {ProfileHeading} from './components/ProfileHeading';
import {ProfileSummary} from './components/ProfileSummary';
import {Radar} from './components/Radar';
import {StatList} from './components/StatList';
import {StatListSkeleton} from './components/StatListSkeleton';
import {StreakCard} from './components/StreakCard';

export function ProfileScreen(): ReactElement {
  const {t} = useTranslation();
  const isCompact = useIsCompact();
  const queryClient = useQueryClient();
  const openSideMenu = useOpenSideMenu();
  const user = useCurrentUser();
  const ratingsQuery = useRatingsQuery();

  function refreshProfile(): Promise<unknown> {
    return Promise.all([
      invalidateCurrentUser(queryClient),
      invalidateRatings(queryClient),
      invalidateStreak(queryClient),
    ]);
  }

  return (
    <CollapsingHeaderScreen
      title={user.displayName ?? ''}
      subtitle={joinDetails(
        t('common.level', {level: user.level}),
        formatAnswered(t, user.answered),
      )}
      trailing={
        !isCompact && (
          <UserAvatar
            userId={user.id}
            displayName={user.displayName}
            photoId={user.photoId}
            size={36}
          />
        )
      }
      leading="menu"
      onLeadingPress={openSideMenu}
      heading={<ProfileHeading user={user} />}
      header={
        !ratingsQuery.isLoadingError && (
          <>
            <Radar ratings={ratingsQuery.data} />
            <ProfileSummary
              answered={user.answered}
              ratings={ratingsQuery.data}
            />
          </>
        )
      }
      onRefresh={refreshProfile}>
      <QueryContent
        query={ratingsQuery}
        skeleton={<StatListSkeleton />}
        errorMessage={t('profile.loadFailed')}>
        {ratings => (
          <>
            <StreakCard />
            <StatList ratings={ratings} />
          </>
        )}
      </QueryContent>
    </CollapsingHeaderScreen>
  );
}
