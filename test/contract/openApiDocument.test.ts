import { listViolations } from './openApiDocument';

const VALID_EXCHANGE = {
  method: 'PATCH',
  path: '/campaigns/1',
  query: {},
  body: { data: { configured_status: 'PAUSED' } },
  status: 200,
  responseBody: { data: { id: '1' } },
};

test('accepts a documented request and response', () => {
  expect(listViolations(VALID_EXCHANGE)).toEqual([]);
});

test.each([
  ['an undocumented method', { method: 'PUT' }, 'PUT /campaigns/1 is not documented'],
  ['an undocumented query parameter', { query: { limit: '5' } }, 'query parameter limit is not documented'],
  ['an undocumented body field', { body: { data: { goal_type: 'DAILY_SPEND' } } }, '"additionalProperty":"goal_type"'],
  ['a response field of the wrong type', { responseBody: { data: { id: 1 } } }, 'response 200/data/id must be string'],
  [
    'a query value out of range',
    {
      method: 'GET',
      path: '/me/businesses',
      query: { 'page.size': '1000' },
      body: undefined,
      responseBody: { data: [], pagination: {} },
    },
    'query parameter page.size must be <= 700',
  ],
])('reports %s', (_, changes, expectedMessage) => {
  expect(listViolations({ ...VALID_EXCHANGE, ...changes })).toEqual([expect.stringContaining(expectedMessage)]);
});
