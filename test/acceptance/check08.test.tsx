import { getFigure, pressButton, waitUntilIdle } from '@/test/campaigns/screenQueries';
import { buildLogin } from '@/test/campaigns/shopLogin';
import { renderApp } from '@/test/helpers/renderApp';

test('check 8: the detail of a campaign with 0 impressions shows "—" for CTR, CPC and cost per conversion', async () => {
  const records = [{ hour: '2026-06-17T09:00:00Z', spend: 5e6, impressions: 0, clicks: 2, conversions: 1 }];
  const app = await renderApp({ login: buildLogin([{ name: 'Unseen', records }]), initialUrl: '/campaigns' });

  await pressButton(/Unseen/);
  await waitUntilIdle(app);

  expect(getFigure('Impressions')).toHaveTextContent('0');
  expect(getFigure('CTR')).toHaveTextContent('—');
  expect(getFigure('CPC')).toHaveTextContent('—');
  expect(getFigure('Cost / conv.')).toHaveTextContent('—');
});
