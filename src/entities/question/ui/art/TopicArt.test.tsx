import {render, screen} from '@testing-library/react-native';
import {Image} from 'react-native';

import {categoryArtKeys, topicImages} from '../../../../../assets/topics';
import {TopicArt} from './TopicArt';

it.each([
  ['middle-ages', 'middle-ages'],
  ['from-a-later-release', categoryArtKeys.history],
  ['constructor', categoryArtKeys.history],
])('for artKey=%s shows the %s image', (artKey, expectedArtKey) => {
  render(<TopicArt artKey={artKey} category="history" />);

  expect(screen.UNSAFE_getByType(Image).props.source).toBe(
    topicImages[expectedArtKey],
  );
});
