import { parseCode, parseEmail } from './signInInput';

it.each([
  [' Name@Example.com ', 'name@example.com'],
  ['\u200fname١@example.com\u200e', 'name1@example.com'],
  ['name@example', null],
  ['name example.com', null],
  ['', null],
])('parses the email %j as %j', (text, expected) => {
  expect(parseEmail(text)).toBe(expected);
});

it.each([
  ['١٢٣٤٥٦', '123456'],
  ['123 456', '123456'],
  ['Valid for 10 minutes: 123456.', '123456'],
  ['12', '12'],
  ['1234567', '123456'],
])('parses the code %j as %j', (text, expected) => {
  expect(parseCode(text)).toBe(expected);
});
