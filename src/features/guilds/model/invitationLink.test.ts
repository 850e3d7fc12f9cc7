import fc from 'fast-check';

import {createI18n} from '../../../shared/i18n';
import {applyCodeEdit} from '../../../shared/ui/forms/codeText';
import {
  createInvitationLink,
  createInvitationMessage,
  parseInvitationLink,
} from './invitationLink';

const {t} = createI18n();
const codes = fc.stringMatching(/^[A-HJ-NP-Z2-9]{6}$/);
const names = fc.oneof(
  fc.string({unit: 'grapheme', minLength: 3, maxLength: 30}),
  fc.constantFrom(
    'TRIVIA',
    'witmark://join/AAAAAA',
    '{{code}}',
    '$t(guilds.you)',
    '$& Co',
  ),
);

test('a link yields the code that it was created from', () => {
  fc.assert(
    fc.property(codes, code => {
      expect(parseInvitationLink(createInvitationLink(code))).toBe(code);
    }),
    {seed: 1},
  );
});

test.each([
  'WITMARK://JOIN/k7qm4x',
  'witmark://join/K7QM4X/',
  'witmark://join/K7QM4X?source=chat',
])('%s is an invitation', url => {
  expect(parseInvitationLink(url)).toBe('K7QM4X');
});

test.each([
  'witmark://join/',
  'witmark://join/K7QM4',
  'witmark://join/K7QM4XX',
  'witmark://feed/K7QM4X',
  'https://example.com/witmark://join/K7QM4X',
])('%s is not an invitation', url => {
  expect(parseInvitationLink(url)).toBeNull();
});

test('a message contains the guild name unchanged', () => {
  fc.assert(
    fc.property(names, codes, (name, code) => {
      expect(createInvitationMessage(t, {name, code})).toContain(`“${name}”`);
    }),
    {seed: 1},
  );
});

test('a pasted message fills a code field with its code, whatever the guild name', () => {
  fc.assert(
    fc.property(names, codes, (name, code) => {
      const text = createInvitationMessage(t, {name, code});
      expect(
        applyCodeEdit({
          kind: 'alphanumeric',
          currentCode: '',
          isCurrentCodeInvalid: false,
          text,
        }),
      ).toBe(code);
    }),
    {seed: 1},
  );
});
