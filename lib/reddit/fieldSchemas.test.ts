import { parseInstantMs } from './fieldSchemas';

test.each([
  ['2024-06-17T14:11:58\u221207:00', '2024-06-17T21:11:58.000Z'],
  ['2024-06-17T14:00:00+05:30', '2024-06-17T08:30:00.000Z'],
  ['2024-06-17T14:00:00-0330', '2024-06-17T17:30:00.000Z'],
  ['2024-06-17T14:00+02', '2024-06-17T12:00:00.000Z'],
  ['2024-06-17T14:00:00.123456Z', '2024-06-17T14:00:00.123Z'],
  ['2024-06-17 14:00:00.5+00:00', '2024-06-17T14:00:00.500Z'],
])('%s is the instant %s', (text, expectedInstant) => {
  expect(parseInstantMs(text)).toBe(Date.parse(expectedInstant));
});

test.each(['2024-06-17T14:00:00', '2024-06-17', '2024-13-17T14:00:00Z', '', null])('%j is not an instant', (text) => {
  expect(parseInstantMs(text)).toBeNull();
});
