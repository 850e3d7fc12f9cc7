import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import type {AccessibilityActionEvent} from 'react-native';
import {GestureDetector, useTapGesture} from 'react-native-gesture-handler';

import {ClosedCard, RatingPanel} from '../../../entities/question';
import {useCategoryRating} from '../../../entities/rating';
import type {FeedCard} from '../../../shared/api';
import {useServerClock} from '../../../shared/time';
import {useAnnouncement} from '../../../shared/ui';

interface OpenableCardProps {
  card: FeedCard;
  isActive: boolean;
  onOpen: () => void;
  onTurnPage: (step: number) => void;
}

const MAX_TAP_INTERVAL_MS = 500;
/** In points. Without a limit, two sideways swipes would open the card. */
const MAX_TAP_DISTANCE = 64;

/** A closed card that opens on a double-tap or on a screen reader's activation. */
export function OpenableCard({
  card,
  isActive,
  onOpen,
  onTurnPage,
}: OpenableCardProps): ReactElement {
  const {t} = useTranslation();
  const clock = useServerClock();
  const doubleTapGesture = useTapGesture({
    testID: isActive ? 'feed-double-tap' : undefined,
    numberOfTaps: 2,
    maxDelay: MAX_TAP_INTERVAL_MS,
    maxDistance: MAX_TAP_DISTANCE,
    runOnJS: true,
    onActivate: onOpen,
  });
  useAnnouncement(isActive ? card.topic : undefined);

  // TalkBack sends "activate"; VoiceOver calls onAccessibilityTap instead.
  const actions = [
    {name: 'activate', label: t('feed.openCard'), run: onOpen},
    {name: 'next', label: t('feed.nextCard'), run: () => onTurnPage(1)},
    {
      name: 'previous',
      label: t('feed.previousCard'),
      run: () => onTurnPage(-1),
    },
  ];

  function runAction({nativeEvent}: AccessibilityActionEvent): void {
    actions.find(({name}) => name === nativeEvent.actionName)?.run();
  }

  return (
    <GestureDetector gesture={doubleTapGesture}>
      <ClosedCard
        card={card}
        ratingPanel={<CurrentRatingPanel card={card} />}
        now={clock.now()}
        isActive={isActive}
        accessibilityActions={actions.map(({name, label}) => ({name, label}))}
        onAccessibilityAction={runAction}
        onAccessibilityTap={onOpen}
      />
    </GestureDetector>
  );
}

function CurrentRatingPanel({card}: {card: FeedCard}): ReactElement {
  const rating = useCategoryRating(card.category);
  return <RatingPanel tier={card.tier} rating={rating} />;
}
