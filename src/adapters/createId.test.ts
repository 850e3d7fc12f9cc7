import {validate as isUuid} from 'uuid';
import {createId} from './createId';

test('returns a UUID', () => {
  expect(isUuid(createId())).toBe(true);
});

test('returns a new value on each call', () => {
  expect(createId()).not.toBe(createId());
});
