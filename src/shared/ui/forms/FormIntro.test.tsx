import {render, screen} from '@testing-library/react-native';
import {Dimensions, Keyboard, View} from 'react-native';

import {FormIntro} from './FormIntro';

it.each([
  {height: 568, isKeyboardVisible: true, hasArt: false},
  {height: 568, isKeyboardVisible: false, hasArt: true},
  {height: 844, isKeyboardVisible: true, hasArt: true},
])(
  'hides its art only on a compact screen with the keyboard: %j',
  ({height, isKeyboardVisible, hasArt}) => {
    Dimensions.set({window: {width: 390, height, scale: 2, fontScale: 1}});
    jest.spyOn(Keyboard, 'isVisible').mockReturnValue(isKeyboardVisible);

    render(
      <FormIntro art={<View testID="art" />} title="Title" message="Message" />,
    );

    expect(
      screen.queryByTestId('art', {includeHiddenElements: true}) !== null,
    ).toBe(hasArt);
  },
);
