import { startPreviewStack } from '@/test/helpers/startPreviewStack';

const START_TIMEOUT_MS = 900_000;

let stack;

beforeAll(async () => {
  stack = await startPreviewStack();
}, START_TIMEOUT_MS);

afterAll(() => stack?.close());

/** Adds a login with one campaign, ad group and ad, and signs in as it. Each test has its own login and entity ids. */
async function signInAsNewLogin(loginId) {
  const ad = { name: 'Morning video', headline: 'Cold brew, delivered' };
  const adGroup = { id: `${loginId}-group`, name: 'Coffee lovers', goal_value: 100e6, ads: [ad] };
  stack.reddit.addLogin({
    id: loginId,
    accounts: [{ name: 'Shop', campaigns: [{ name: 'Spring Sale', adGroups: [adGroup] }] }],
  });
  const preview = await stack.openPreview();
  await preview.signIn(loginId);
  return preview;
}

async function openAdGroup(page) {
  await page.getByRole('tab', { name: 'Campaigns' }).click();
  await page.getByRole('button', { name: 'Spring Sale' }).click();
  await page.getByRole('button', { name: 'Coffee lovers' }).click();
  // The campaign's screen has an Edit button too, and is visible until the navigation commits.
  await page.getByRole('heading', { name: 'Coffee lovers' }).waitFor();
}

test('a user signs in through the simulator and the emulators, and reaches an ad', async () => {
  const { page, problems } = await signInAsNewLogin('reader');

  await openAdGroup(page);
  await page.getByRole('button', { name: 'Morning video' }).click();
  await page.getByText('Cold brew, delivered').filter({ visible: true }).waitFor();

  expect(new URL(page.url()).pathname).toMatch(/^\/ad\//);
  expect(problems).toEqual([]);
});

test('the session outlasts a reload', async () => {
  const { page } = await signInAsNewLogin('returning');

  await page.reload();
  await page.getByRole('tab', { name: 'Home' }).waitFor();

  expect(await page.getByRole('button', { name: 'Connect account' }).count()).toBe(0);
});

test('a free user starts a trial and edits a budget, and the simulator holds exactly the new value', async () => {
  const { page } = await signInAsNewLogin('buyer');
  await openAdGroup(page);

  await page.getByRole('button', { name: 'Edit, needs Pacelight Pro' }).click();
  await page.getByRole('button', { name: /free trial/ }).click();
  await page.getByRole('button', { name: 'Edit', exact: true }).click();
  await page.getByRole('textbox', { name: 'Daily budget' }).fill('123.45');
  await page.getByRole('button', { name: 'Save' }).click();
  await page.getByText('Changes to Coffee lovers saved').waitFor();

  expect(stack.reddit.getEntity('buyer-group').goal_value).toBe(123_450_000);
  const writeBodies = stack.reddit.requests.filter(({ method }) => method === 'PATCH').map(({ body }) => body);
  expect(writeBodies).toEqual([{ data: { goal_value: 123_450_000 } }]);
});
