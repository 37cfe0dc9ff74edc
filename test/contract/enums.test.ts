import { getAccountDate } from '@/core/dates';
import { isKnownRejectionCode } from '@/core/rejectionReasons';

import { listEnumValues } from './openApiDocument';

test('every rejection code has a description', () => {
  const codes = listEnumValues('components_enums_rejection_reason');

  expect(codes).toContain('BROKEN_URL');
  expect(codes.filter((code) => !isKnownRejectionCode(code))).toEqual([]);
});

test('every time zone gives an account date', () => {
  const timeZones = listEnumValues('components_enums_time_zones');

  // At 11:30 UTC the zones from UTC-12 to UTC+14 span three dates.
  const dates = timeZones.map((timeZone) => getAccountDate(new Date('2026-06-17T11:30:00Z'), timeZone));

  expect([...new Set(dates)].sort()).toEqual(['2026-06-16', '2026-06-17', '2026-06-18']);
});
