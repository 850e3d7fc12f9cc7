import {pressControl} from '../../../../dev/testing';
import {renderComponent} from '../../../../dev/testing/renderComponent';
import {ConfirmSheet} from './ConfirmSheet';

it.each([
  [false, 1],
  [true, 0],
])(
  'with isConfirming=%s, the scrim dismisses it %d times',
  async (isConfirming, expectedCount) => {
    const onDismiss = jest.fn();
    renderComponent(
      <ConfirmSheet
        isVisible
        icon="trash-can"
        title="Delete?"
        confirmLabel="Delete"
        isConfirming={isConfirming}
        onConfirm={jest.fn()}
        onDismiss={onDismiss}
      />,
    );

    await pressControl('Dismiss');

    expect(onDismiss).toHaveBeenCalledTimes(expectedCount);
  },
);
