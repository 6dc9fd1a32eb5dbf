import { describeProblem } from '@/redux/model/problems/problems';
import { addressProblem, EMPTY_DRAFT, errorsOf, fittedWidth, mailBodyOf, readDraft } from './feedback';

const aDraft = (values) => ({ ...EMPTY_DRAFT, message: 'Hello', ...values });

test.each([
  'https://example.com/feedback',
  'https://example.com:8443?app=espresso',
  'http://localhost:4719/feedback',
  'http://127.0.0.1/feedback',
  'http://[::1]:4719',
])('feedback may go to %s', (address) => {
  expect(addressProblem(address)).toBeNull();
});

test.each([
  'http://example.com/feedback',
  'http://localhost.example.com/',
  'http://127.0.0.1@example.com/',
  'http://localhost:80@example.com/',
  'example.com/feedback',
  '/feedback',
  'https://',
])('feedback may not go to %s', (address) => {
  expect(describeProblem(addressProblem(address))).toMatch('not an HTTPS address');
});

test('a message holds 2,000 characters, and an emoji is one', () => {
  expect(errorsOf(aDraft({ message: '😀'.repeat(2000) })).message).toBeNull();
  expect(describeProblem(errorsOf(aDraft({ message: '😀'.repeat(2001) })).message)).toMatch('It has 1 more.');
  expect(describeProblem(errorsOf(aDraft({ message: ' \n' })).message)).toBe('Message is required.');
});

test.each(['', ' ', "o'neil+shots@example.co.uk ", 'jürgen@café.example'])('the e-mail "%s" is taken', (email) => {
  expect(errorsOf(aDraft({ email })).email).toBeNull();
});

test.each(['name', 'name@example', 'a b@example.com', 'a@example..com', 'a@b@example.com'])(
  'the e-mail "%s" is refused',
  (email) => {
    expect(describeProblem(errorsOf(aDraft({ email })).email)).toMatch('E-mail must be an address');
  },
);

test('a damaged stored draft keeps its sound parts', () => {
  expect(readDraft(null)).toEqual(EMPTY_DRAFT);
  expect(readDraft({ message: 'Hello', imageUris: 7, includeDiagnostics: false })).toEqual(
    aDraft({ includeDiagnostics: false }),
  );
});

test('a mail holds the reply address and the diagnostics only when they are given', () => {
  const diagnostics = { appVersion: '1.0.0', os: 'iOS 26.1', deviceModel: 'iPhone 16', locale: 'en-GB' };
  expect(mailBodyOf(aDraft({ includeDiagnostics: false }), diagnostics)).toBe('Hello');
  expect(mailBodyOf(aDraft({ email: 'a@example.com' }), diagnostics)).toBe(
    'Hello\n\nReply to: a@example.com\n\nApp version: 1.0.0\nSystem: iOS 26.1\nDevice model: iPhone 16\nLocale: en-GB',
  );
});

test.each([
  [1179, 2556, 738],
  [4000, 3000, 1600],
  [1600, 900, null],
  [1080, 12_000, 720],
  [12_000, 1080, 8000],
  [1080, 48_000, 360],
  [1, 9000, null],
  [1, 60_000, 1],
])('a picture of %i × %i gets the width %s', (width, height, fitted) => {
  expect(fittedWidth({ width, height })).toBe(fitted);
});
