import {screen} from '@testing-library/react-native';

import {sampleCard} from '../../../../../dev/samples/questionCards';
import {renderComponent} from '../../../../../dev/testing/renderComponent';
import {ClosedCard} from './ClosedCard';
import {RatingPanel} from './RatingPanel';

const defaultProps = {
  card: sampleCard,
  ratingPanel: null,
  now: '2027-01-09T08:00:00Z',
};

it('is one button that names its category, topic and tier', () => {
  renderComponent(<ClosedCard {...defaultProps} />);

  expect(screen.getByRole('button')).toHaveAccessibleName(
    'History. Ancient Rome. Medium',
  );
});

it('does not render the stem', () => {
  renderComponent(<ClosedCard {...defaultProps} />);

  expect(
    screen.queryByText(sampleCard.stem, {includeHiddenElements: true}),
  ).toBeNull();
});

it.each([
  [1248, '1,248'],
  [null, 'Unrated'],
  [undefined, '–'],
])('shows a rating of %s as "%s"', (rating, expectedText) => {
  renderComponent(
    <ClosedCard
      {...defaultProps}
      ratingPanel={<RatingPanel tier="medium" rating={rating} />}
    />,
  );

  expect(screen.getByText(expectedText)).toBeOnTheScreen();
});

it.each([
  ['2027-01-08T07:00:00Z', 'Review · last seen yesterday'],
  ['2027-01-01T20:00:00Z', 'Review · last seen 8 days ago'],
])('labels a review from %s "%s"', (lastReview, expectedText) => {
  renderComponent(
    <ClosedCard
      {...defaultProps}
      card={{...sampleCard, isReview: true, lastReview}}
    />,
  );

  expect(screen.getByText(expectedText)).toBeOnTheScreen();
});

it.each([
  ['legendary', true, ['mediumImpact']],
  ['legendary', false, []],
  ['expert', true, []],
] as const)(
  'tier=%s with isActive=%s plays the haptics %j',
  (tier, isActive, expectedEffects) => {
    const {haptics} = renderComponent(
      <ClosedCard
        {...defaultProps}
        card={{...sampleCard, tier}}
        isActive={isActive}
      />,
    );

    expect(haptics.playedEffects).toEqual(expectedEffects);
  },
);
