import {useState, type PropsWithChildren, type ReactElement} from 'react';
import {View} from 'react-native';

import {
  ClosedCard,
  OpenedCard,
  RatingPanel,
  type AnswerState,
} from '../../../src/entities/question';
import type {FeedCard} from '../../../src/shared/api';
import {defineStyles} from '../../../src/shared/theme';
import {
  createRevealedAnswer,
  longestCard,
  longestResult,
  sampleCard,
  sampleResult,
} from '../../samples/questionCards';
import type {Scenario} from '../scenario';
import {ignoreEvent} from './kit/ignoreEvent';

/** Leaves the space that the feed's header, footer and tab bar take. */
function CardSlot({children}: PropsWithChildren): ReactElement {
  return <View style={useSlotStyles().slot}>{children}</View>;
}

const useSlotStyles = defineStyles(({gutter, isCompact}) => ({
  slot: {
    flex: 1,
    paddingHorizontal: gutter,
    paddingVertical: isCompact ? 86 : 117,
  },
}));

function defineClosedScenario(
  name: string,
  changes: Partial<FeedCard>,
  rating: number | null = 1248,
): Scenario {
  const card = {...sampleCard, ...changes};
  return {
    name: `closed-card/${name}`,
    render: () => (
      <CardSlot>
        <ClosedCard
          card={card}
          ratingPanel={<RatingPanel tier={card.tier} rating={rating} />}
          now="2027-01-09"
          isActive
        />
      </CardSlot>
    ),
  };
}

interface PlayableCardProps {
  card: FeedCard;
  initialAnswer: AnswerState;
}

function PlayableCard({card, initialAnswer}: PlayableCardProps): ReactElement {
  const [answer, setAnswer] = useState(initialAnswer);
  const result = card.stem === sampleCard.stem ? sampleResult : longestResult;
  return (
    <CardSlot>
      <OpenedCard
        card={card}
        answer={answer}
        optionOrder={[0, 1, 2, 3]}
        areOptionsEnabled
        isActive
        onChooseOption={index => setAnswer(createRevealedAnswer(result, index))}
        onChooseGrade={ignoreEvent}
        onReport={ignoreEvent}
      />
    </CardSlot>
  );
}

function defineOpenedScenario(
  name: string,
  card: FeedCard,
  answer: AnswerState,
): Scenario {
  return {
    name: `opened-card/${name}`,
    render: () => <PlayableCard card={card} initialAnswer={answer} />,
  };
}

const review = {isReview: true, lastReview: '2027-01-01'};

/** The longest titles, above a short question. */
const longTitleCard = {
  ...longestCard,
  stem: 'What changed how people recalled a filmed crash?',
  options: ['Attention', 'Wording', 'Order', 'Setting'],
};

export const scenarios: Scenario[] = [
  defineClosedScenario(
    'easy',
    {
      tier: 'easy',
      category: 'food_and_drink',
      topic: 'Baking',
      artKey: 'baking',
    },
    null,
  ),
  defineClosedScenario('medium', {}),
  defineClosedScenario('hard-review', {
    ...review,
    tier: 'hard',
    category: 'life_sciences',
    topic: 'Cell Biology',
    artKey: 'cell-biology',
  }),
  defineClosedScenario('expert-unknown-art', {
    tier: 'expert',
    category: 'geography',
    topic: 'World Capitals',
    artKey: 'from-a-later-release',
  }),
  defineClosedScenario('legendary', {
    tier: 'legendary',
    category: 'physical_sciences',
    topic: 'Astronomy',
    artKey: 'astronomy',
  }),
  defineClosedScenario('longest', {...longestCard, ...review}),
  defineOpenedScenario('open', sampleCard, {status: 'open'}),
  defineOpenedScenario('locked', longTitleCard, {
    status: 'locked',
    chosenIndex: 1,
  }),
  defineOpenedScenario(
    'correct',
    sampleCard,
    createRevealedAnswer(sampleResult, 1),
  ),
  {
    ...defineOpenedScenario('wrong', sampleCard, {status: 'open'}),
    steps: [
      {action: 'press', name: 'Zama'},
      {action: 'waitForText', text: 'now 1,262'},
    ],
  },
  defineOpenedScenario('pending-offline', sampleCard, {
    status: 'pending',
    chosenIndex: 3,
    isOffline: true,
    savedCardCount: 4,
  }),
  defineOpenedScenario('open-refused', sampleCard, {
    status: 'refused',
    chosenIndex: null,
    title: 'Card not available',
    reason: 'Your new questions for that day were already used.',
  }),
  defineOpenedScenario(
    'long-stem',
    {...longTitleCard, stem: longestCard.stem},
    {status: 'open'},
  ),
  defineOpenedScenario(
    'long-explanation',
    longTitleCard,
    createRevealedAnswer(longestResult, 1),
  ),
  defineOpenedScenario('longest-open', longestCard, {status: 'open'}),
  defineOpenedScenario(
    'longest-correct',
    longestCard,
    createRevealedAnswer(longestResult, 1),
  ),
  defineOpenedScenario(
    'longest-wrong',
    longestCard,
    createRevealedAnswer(longestResult, 3),
  ),
  defineOpenedScenario('longest-stalled', longestCard, {
    status: 'pending',
    chosenIndex: 3,
    isOffline: false,
    savedCardCount: 4,
  }),
];
