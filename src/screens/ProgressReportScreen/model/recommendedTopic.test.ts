import {findRecommendedTopic} from './recommendedTopic';

function createTopic(topic: string, correct: number, answered: number) {
  return {topic, artKey: 'anatomy', correct, answered};
}

test('a topic with two answers is skipped', () => {
  expect(
    findRecommendedTopic([
      createTopic('Anatomy', 0, 2),
      createTopic('Diseases', 1, 3),
    ])?.topic,
  ).toBe('Diseases');
});

test('a topic without a wrong answer is not recommended', () => {
  expect(findRecommendedTopic([createTopic('Anatomy', 9, 9)])).toBeUndefined();
});
