import { rm } from 'node:fs/promises';
import { availableParallelism } from 'node:os';
import path from 'node:path';
import { parseArgs } from 'node:util';

import pLimit from 'p-limit';

import { startPreviewStack } from '@/test/helpers/startPreviewStack';

import { captureFlow } from './captureFlow';
import { FLOWS } from './flows';
import { README_FLOW } from './flows/readme';
import { createReviewPlan, README_PLAN } from './plans';

async function captureScreenshots(): Promise<void> {
  const { values, positionals } = parseArgs({ options: { readme: { type: 'boolean' } }, allowPositionals: true });
  const flows = values.readme ? [README_FLOW] : FLOWS;
  const plan = values.readme ? README_PLAN : createReviewPlan(new RegExp(positionals.join('|')));
  if (!flows.some((flow) => flow.steps.some((step) => plan.listCaptures(flow, step).length > 0))) {
    throw new Error(`No step matches ${positionals}. The flows are ${flows.map(({ name }) => name).join(', ')}.`);
  }
  if (!values.readme && positionals.length === 0) await rm(plan.outputDirectory, { recursive: true, force: true });

  const startMs = Date.now();
  console.log('Building the preview and starting the emulators…');
  const stack = await startPreviewStack({ enforcesQuotas: false, logsRequests: false });
  const limit = pLimit(availableParallelism());
  const results = await Promise.all(
    flows.map((flow) =>
      limit(async () => {
        const result = await captureFlow(stack, flow, plan);
        if (result.screenshotCount > 0) console.log(`${flow.name}: ${result.screenshotCount} screenshots`);
        return result;
      }),
    ),
  ).finally(stack.close);

  const problems = results.flatMap((result) => result.problems);
  const screenshotCount = results.reduce((sum, result) => sum + result.screenshotCount, 0);
  const durationSeconds = Math.round((Date.now() - startMs) / 1000);
  problems.forEach((problem) => console.error(problem));
  console.log(
    `Wrote ${screenshotCount} screenshots to ${path.relative('.', plan.outputDirectory)}/ in ${durationSeconds} s, with ${problems.length} problems.`,
  );
  if (problems.length > 0) process.exitCode = 1;
}

void captureScreenshots();
