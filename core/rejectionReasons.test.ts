import rejectionCatalog from './rejectionCatalog.json';
import { describeRejection, isKnownRejectionCode } from './rejectionReasons';

test('describes a known code with a title and advice', () => {
  expect(describeRejection('BROKEN_URL')).toEqual({
    title: 'Broken link',
    advice: 'The landing page didn’t load during review. Fix the ad’s link on Reddit.',
  });
});

test.each([null, '', 'ADDED_NEXT_YEAR', 'constructor'])('describes the unknown code %p without showing it', (code) => {
  expect(describeRejection(code)).toEqual({
    title: 'Didn’t pass review',
    advice: 'Open the ad on Reddit Ads to see what to change.',
  });
});

test('tells a known code from an unknown one', () => {
  expect(['SPELLING', 'ADDED_NEXT_YEAR'].map(isKnownRejectionCode)).toEqual([true, false]);
});

test('lists each of the 123 codes once', () => {
  const codes = rejectionCatalog.flatMap((entry) => entry.codes);
  expect([codes.length, new Set(codes).size]).toEqual([123, 123]);
});
