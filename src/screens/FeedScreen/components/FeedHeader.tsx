import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {shallowEqual} from 'react-redux';

import {selectCounters, useFeedSelector} from '../../../features/feed-session';
import {useOpenSideMenu} from '../../../features/side-menu';
import type {Category} from '../../../shared/api';
import {defineStyles} from '../../../shared/theme';
import {IconButton, SkeletonBlock} from '../../../shared/ui';
import {FeedCounters} from './FeedCounters';

interface FeedHeaderProps {
  category: Category | undefined;
  /** Shows placeholders while the counters are unknown. */
  isLoading: boolean;
  isDimmed: boolean;
}

export function FeedHeader({
  category,
  isLoading,
  isDimmed,
}: FeedHeaderProps): ReactElement {
  const {t} = useTranslation();
  const styles = useStyleSheet();
  const openSideMenu = useOpenSideMenu();
  const counters = useFeedSelector(selectCounters, shallowEqual);
  return (
    <View style={[styles.header, isDimmed && styles.dimmed]}>
      <IconButton
        icon="menu"
        label={t('common.openMenu')}
        onPress={openSideMenu}
      />
      <View style={styles.counters}>
        {counters && <FeedCounters counters={counters} category={category} />}
        {!counters && isLoading && (
          <>
            <SkeletonBlock width="46%" height={34} />
            <SkeletonBlock width="42%" height={34} />
          </>
        )}
      </View>
    </View>
  );
}

const useStyleSheet = defineStyles(({gutter, isCompact, sizes, spacing}) => ({
  header: {
    zIndex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    minHeight: sizes.header,
    marginBottom: isCompact ? spacing.xxs : spacing.xs,
    paddingHorizontal: gutter,
  },
  dimmed: {opacity: 0.3},
  counters: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'flex-end',
    columnGap: isCompact ? spacing.xs : 6,
  },
}));
