import {isPlausibleEmailAddress} from './emailAddress';

test.each([
  'maya@example.com',
  'maya.k+quiz@mail.example.co.uk',
  'łucja@przykład.pl',
])('accepts %s', address => {
  expect(isPlausibleEmailAddress(address)).toBe(true);
});

test.each([
  '',
  'maya',
  'maya@example',
  'maya@example..com',
  'maya k@example.com',
  'a@b@example.com',
])('rejects "%s"', address => {
  expect(isPlausibleEmailAddress(address)).toBe(false);
});
