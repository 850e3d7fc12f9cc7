import licenses from '../../assets/licenses.json';
import {dependencies} from '../../package.json';

test('scripts/art/licenses.ts has been run for every runtime dependency', () => {
  const listedNames = licenses.map(entry => entry.name);

  expect(
    Object.keys(dependencies).filter(name => !listedNames.includes(name)),
  ).toEqual([]);
});
