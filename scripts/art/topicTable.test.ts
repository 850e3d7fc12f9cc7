import {readdirSync, statSync} from 'node:fs';
import {readTopicScenes} from './topicTable';

const scenes = readTopicScenes();

function listImagePaths(directory: string) {
  return readdirSync(directory)
    .filter(name => name.endsWith('.webp'))
    .map(name => `${directory}/${name}`);
}

test('each row has exactly one rendered image', () => {
  const expectedPaths = scenes.map(
    ({artKey}) => `assets/topics/${artKey}.webp`,
  );

  expect(listImagePaths('assets/topics').sort()).toEqual(expectedPaths.sort());
});

test('primary sprites are unique within a category', () => {
  const keys = scenes.map(
    ({category, primarySprite}) =>
      `${category}/${primarySprite.replace(':flip', '')}`,
  );

  expect(keys).toEqual([...new Set(keys)]);
});

test('the bundled images total at most 6 MB', () => {
  const totalBytes = ['assets/topics', 'assets/scenes', 'assets/sprites']
    .flatMap(listImagePaths)
    .reduce((sum, imagePath) => sum + statSync(imagePath).size, 0);

  expect(totalBytes).toBeLessThanOrEqual(6_000_000);
});
