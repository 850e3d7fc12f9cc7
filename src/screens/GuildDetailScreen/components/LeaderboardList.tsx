import type {ReactElement} from 'react';
import {View} from 'react-native';
import Animated from 'react-native-reanimated';

import {useAccount} from '../../../entities/session';
import type {Category, Guild, LeaderboardEntry} from '../../../shared/api';
import {categoryPalettes, sizes} from '../../../shared/theme';
import {Entrance} from '../../../shared/ui';
import {useOwnRowLocator} from '../hooks/useOwnRowLocator';
import {usePreviousEntries} from '../hooks/usePreviousEntries';
import {isOnPodium, listEntriesBelowPodium} from '../model/podium';
import {reorderTransition, useStyleSheet} from '../styles';
import {LeaderboardFooter} from './LeaderboardFooter';
import {LeaderboardRow} from './LeaderboardRow';
import {PinnedOwnRow} from './PinnedOwnRow';
import {Podium} from './Podium';
import {UnratedBar} from './UnratedBar';

interface LeaderboardListProps {
  category: Category;
  /** Both are undefined while they load. */
  guild: Guild | undefined;
  entries: LeaderboardEntry[] | undefined;
}

/** The rows that stay rendered, in viewport heights. */
const WINDOW_SIZE = 5;

export function LeaderboardList({
  category,
  guild,
  entries,
}: LeaderboardListProps): ReactElement {
  const styles = useStyleSheet();
  const {userId} = useAccount();
  const loadedEntries = entries ?? [];
  const rows = listEntriesBelowPodium(loadedEntries);
  const previousEntries = usePreviousEntries(entries);
  const locator = useOwnRowLocator(rows);
  // An empty leaderboard has a prompt of its own.
  const hasUnratedBar =
    loadedEntries.length > 0 &&
    loadedEntries.every(entry => entry.userId !== userId);
  return (
    <View style={styles.fill}>
      <View
        style={[
          styles.overscroll,
          {backgroundColor: categoryPalettes[category].dark},
        ]}
      />
      <Animated.FlatList
        ref={locator.listRef}
        testID="leaderboard"
        data={rows}
        keyExtractor={entry => entry.userId}
        renderItem={({item: entry, index}) => (
          // An entry that has left the podium slides down from it.
          <Entrance
            fromOffsetY={-sizes.row}
            isAnimated={isOnPodium(previousEntries, entry.userId)}>
            <LeaderboardRow
              entry={entry}
              isFirst={index === 0}
              isLast={index === rows.length - 1}
            />
          </Entrance>
        )}
        ListHeaderComponent={
          <View onLayout={locator.handleHeaderLayout}>
            <Podium category={category} entries={loadedEntries} />
          </View>
        }
        ListFooterComponent={
          <LeaderboardFooter
            category={category}
            guild={guild}
            entries={entries}
            isBelowRows={rows.length > 0}
          />
        }
        itemLayoutAnimation={reorderTransition}
        // Android would detach rows that are moving, and the podium's overflowing foot.
        removeClippedSubviews={false}
        windowSize={WINDOW_SIZE}
        contentContainerStyle={styles.listContent}
        {...locator.listProps}
      />
      {locator.offscreenEntry && (
        <PinnedOwnRow
          entry={locator.offscreenEntry}
          onPress={locator.scrollToOwnRow}
        />
      )}
      {hasUnratedBar && <UnratedBar category={category} />}
    </View>
  );
}
