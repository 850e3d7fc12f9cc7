import type {BottomTabScreenProps} from '@react-navigation/bottom-tabs';
import {useIsFocused} from '@react-navigation/native';
import {type ReactElement, useCallback, useState} from 'react';
import {View} from 'react-native';

import {useFeedSession} from '../../features/feed-session';
import {ReportSheet} from '../../features/report-question';
import {useIsOnline} from '../../shared/lifecycle';
import type {TabRoutes} from '../../shared/navigation';
import {Screen} from '../../shared/ui';
import {Coaching, CoachingScrim} from './components/Coaching';
import {EndCard} from './components/end/EndCard';
import {FeedFooter} from './components/FeedFooter';
import {FeedHeader} from './components/FeedHeader';
import {Pager} from './components/pager/Pager';
import {QuestionCard} from './components/QuestionCard';
import {QueueNotice} from './components/QueueNotice';
import {useCoaching} from './hooks/useCoaching';
import {useFeedPager} from './hooks/useFeedPager';
import {useTierPromotion} from './hooks/useTierPromotion';
import {styles} from './styles';

export function FeedScreen({
  route,
}: BottomTabScreenProps<TabRoutes, 'Feed'>): ReactElement {
  const category = route.params?.category;
  const isFocused = useIsFocused();
  const isOnline = useIsOnline();
  const failures = useFeedSession(category, isFocused);
  const pager = useFeedPager();
  const {turnPage} = pager.controller;
  const coaching = useCoaching();
  useTierPromotion(isFocused);

  const [report, setReport] = useState({questionId: '', isVisible: false});
  const openReport = useCallback(
    (questionId: string) => setReport({questionId, isVisible: true}),
    [],
  );

  return (
    <Screen edges={['top']} hasLightStatusBar={coaching.isVisible}>
      {coaching.isVisible && <CoachingScrim />}
      <View style={styles.content}>
        <FeedHeader
          category={category}
          isLoading={
            isOnline && !failures.storageFailure && !failures.pageFailure
          }
          isDimmed={coaching.isVisible}
        />
        <Pager
          {...pager}
          renderPage={(pageKey, isActive) =>
            pageKey === 'end' ? (
              <EndCard category={category} isActive={isActive} {...failures} />
            ) : (
              <QuestionCard
                itemId={pageKey}
                isActive={isActive && isFocused}
                onTurnPage={turnPage}
                onReport={openReport}
              />
            )
          }
        />
        <FeedFooter
          category={category}
          hasPreviousPage={pager.currentIndex > 0}
          hasNextPage={pager.pageKeys[pager.currentIndex] !== 'end'}
          onTurnPage={turnPage}
        />
        <QueueNotice isFocused={isFocused} />
        {coaching.isVisible && <Coaching onDismiss={coaching.dismiss} />}
      </View>
      <ReportSheet
        key={report.questionId}
        {...report}
        onDismiss={() => setReport({...report, isVisible: false})}
      />
    </Screen>
  );
}
