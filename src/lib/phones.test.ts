import { formatPhone, parsePhone } from './phones';

test.each([
  '(312) 555-0142',
  '+1 312 555 0142',
  '1-312-555-0142',
  '312.555.0142',
  '\u202d(312)\u00a0555\u20110142\u202c',
])('the number %j parses to E.164', (text) => {
  expect(parsePhone(text)).toBe('+13125550142');
});

test('a number with another country code is kept', () => {
  expect(parsePhone('+44 20 7946 0958')).toBe('+442079460958');
});

test.each(['', '555-0142', '312555014', '+1312555014299', 'call me'])(
  '%j is not a phone number',
  (text) => {
    expect(parsePhone(text)).toBeNull();
  },
);

test('a US number is shown in its national format', () => {
  expect(formatPhone('+13125550142')).toBe('(312) 555-0142');
});
