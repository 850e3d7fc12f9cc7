/**
 * `npm run art` renders every generated image.
 * `npm run art -- ART_KEY...` renders only those topics.
 */
import {writeFeedScenes} from './feedScenes';
import {writeIcons} from './icons';
import type {Scene} from './scene/types';
import {writeSprites} from './sprites';
import {writeTopicImage, writeTopicIndex} from './topics';
import {readTopicScenes} from './topicTable';

function findScene(scenes: Scene[], artKey: string): Scene {
  const scene = scenes.find(candidate => candidate.artKey === artKey);
  if (!scene) {
    throw new Error(`scripts/art/topics.csv has no row with art_key=${artKey}`);
  }
  return scene;
}

async function writeTopicImages(scenes: Scene[]): Promise<void> {
  for (const [index, scene] of scenes.entries()) {
    console.log(`${index + 1}/${scenes.length} ${scene.artKey}`);
    await writeTopicImage(scene);
  }
}

async function main(artKeys: string[]): Promise<void> {
  const scenes = readTopicScenes();
  if (artKeys.length > 0) {
    await writeTopicImages(artKeys.map(artKey => findScene(scenes, artKey)));
  } else {
    await writeIcons();
    await writeSprites();
    await writeFeedScenes();
    await writeTopicImages(scenes);
  }
  await writeTopicIndex(scenes);
}

main(process.argv.slice(2)).catch((error: Error) => {
  console.error(error.message);
  process.exitCode = 1;
});
