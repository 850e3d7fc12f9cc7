import {render, screen} from '@testing-library/react-native';
import {Dimensions, Keyboard, View} from 'react-native';

import {FormIntro} from './FormIntro';

it.each([
  {height: 568, isKeyboardVisible: true, hasArt: false},
  {height: 568, isKeyboardVisible: false, hasArt: true},
  {height: 844, isKeyboardVisible: true, hasArt: true},
  {height: 844, isKeyboardVisible: false, fontScale: 2, hasArt: false},
])(
  'hides its art when the form needs the space: %j',
  ({height, isKeyboardVisible, fontScale = 1, hasArt}) => {
    Dimensions.set({window: {width: 390, height, scale: 2, fontScale}});
    jest.spyOn(Keyboard, 'isVisible').mockReturnValue(isKeyboardVisible);

    render(
      <FormIntro art={<View testID="art" />} title="Title" message="Message" />,
    );

    expect(
      screen.queryByTestId('art', {includeHiddenElements: true}) !== null,
    ).toBe(hasArt);
  },
);
