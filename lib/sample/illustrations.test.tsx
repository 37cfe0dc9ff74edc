import { createTestClock } from '@/test/helpers/testClock';

import { ACCOUNT_DEFINITIONS } from './accountDefinitions';
import { createSampleApi } from './createSampleApi';
import { createSampleId } from './sampleAccount';

test('only the text ad has no bundled thumbnail', async () => {
  const api = createSampleApi(createTestClock(), 'UTC');
  const ads = ACCOUNT_DEFINITIONS.flatMap(({ campaigns }) => campaigns)
    .flatMap(({ adGroups }) => adGroups)
    .flatMap((adGroup) => adGroup.ads);

  const creatives = await Promise.all(ads.map(({ name }) => api.fetchCreative(createSampleId(name))));

  expect(creatives.filter((creative) => !creative?.thumbnail)).toMatchObject([{ format: 'TEXT' }]);
});
