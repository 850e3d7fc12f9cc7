import {screen, userEvent} from '@testing-library/react-native';
import type {ComponentProps} from 'react';
import {AccessibilityInfo} from 'react-native';

import {
  createRevealedAnswer,
  sampleCard,
  sampleResult,
} from '../../../../../dev/samples/questionCards';
import {pressControl} from '../../../../../dev/testing';
import {renderComponent} from '../../../../../dev/testing/renderComponent';
import {OpenedCard} from './OpenedCard';

const lockedAnswer = {status: 'locked', chosenIndex: 1} as const;
const correctAnswer = createRevealedAnswer(sampleResult, 1);
const wrongAnswer = createRevealedAnswer(sampleResult, 3);

function createCard(props: Partial<ComponentProps<typeof OpenedCard>>) {
  return (
    <OpenedCard
      card={sampleCard}
      answer={{status: 'open'}}
      optionOrder={[3, 0, 1, 2]}
      areOptionsEnabled
      isActive
      onChooseOption={jest.fn()}
      onChooseGrade={jest.fn()}
      onReport={jest.fn()}
      {...props}
    />
  );
}

it('lists the options in display order', () => {
  renderComponent(createCard({}));

  expect(screen.getAllByRole('button')[0]).toHaveAccessibleName('Zama');
});

it('reports the canonical index of the pressed option', async () => {
  const onChooseOption = jest.fn();
  renderComponent(createCard({onChooseOption}));

  await pressControl('Zama');

  expect(onChooseOption.mock.calls).toEqual([[3]]);
});

it.each([{areOptionsEnabled: false}, {answer: lockedAnswer}])(
  'ignores an option press with %j',
  async props => {
    const onChooseOption = jest.fn();
    renderComponent(createCard({onChooseOption, ...props}));

    await pressControl('Zama');

    expect(onChooseOption).not.toHaveBeenCalled();
  },
);

it('names the pick and the correct option after a wrong answer', () => {
  renderComponent(createCard({answer: wrongAnswer}));

  expect(screen.getByLabelText('Zama. Your pick')).toBeOnTheScreen();
  expect(screen.getByLabelText('Actium. Correct answer')).toBeOnTheScreen();
});

it('gives the result one accessibility label', () => {
  renderComponent(createCard({answer: correctAnswer}));

  expect(screen.getByLabelText('+14 History, now 1,262')).toBeOnTheScreen();
});

it('announces the result when it arrives', () => {
  renderComponent(createCard({answer: lockedAnswer}));

  screen.rerender(createCard({answer: correctAnswer}));

  expect(AccessibilityInfo.announceForAccessibility).toHaveBeenLastCalledWith(
    '+14 History, now\u00a01,262. Correct. That stuck!',
  );
});

it.each([
  ['success', correctAnswer],
  ['warning', wrongAnswer],
])(
  'plays the opening, selection and %s haptics in order',
  async (expectedEffect, answer) => {
    const {haptics} = renderComponent(createCard({}));

    await pressControl('Zama');
    screen.rerender(createCard({answer}));

    expect(haptics.playedEffects).toEqual([
      'lightImpact',
      'selection',
      expectedEffect,
    ]);
  },
);

it('is silent when it mounts already answered', () => {
  const {haptics} = renderComponent(createCard({answer: correctAnswer}));

  expect(haptics.playedEffects).toEqual([]);
});

it('is silent about a result that arrived on another page', () => {
  const {haptics} = renderComponent(
    createCard({answer: lockedAnswer, isActive: false}),
  );

  screen.rerender(createCard({answer: correctAnswer, isActive: false}));
  screen.rerender(createCard({answer: correctAnswer}));

  expect(haptics.playedEffects).toEqual([]);
});

it('checks the current grade', () => {
  renderComponent(createCard({answer: correctAnswer}));

  expect(screen.getByRole('radio', {checked: true})).toHaveAccessibleName(
    'Good, 3 days',
  );
});

it('reports the pressed grade', async () => {
  const onChooseGrade = jest.fn();
  renderComponent(createCard({answer: correctAnswer, onChooseGrade}));

  await userEvent.press(screen.getByRole('radio', {name: 'Easy, 8 days'}));

  expect(onChooseGrade).toHaveBeenCalledWith('easy');
});

it.each([
  [true, 'Offline · 4 saved cards left to play'],
  [false, 'Slow connection · still trying'],
])(
  'with isOffline=%s, a pending answer says "%s"',
  (isOffline, expectedText) => {
    renderComponent(
      createCard({
        answer: {
          status: 'pending',
          chosenIndex: 3,
          isOffline,
          savedCardCount: 4,
        },
      }),
    );

    expect(screen.getByText('Pending rating')).toBeOnTheScreen();
    expect(screen.getByText(expectedText)).toBeOnTheScreen();
  },
);

it('gives the reason for a refusal', () => {
  renderComponent(
    createCard({
      answer: {
        status: 'refused',
        chosenIndex: null,
        title: 'Not rated',
        reason: 'The question changed.',
      },
    }),
  );

  expect(screen.getByText('The question changed.')).toBeOnTheScreen();
});
