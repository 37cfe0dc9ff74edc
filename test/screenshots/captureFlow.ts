import path from 'node:path';

import type { PreviewStack } from '@/test/helpers/startPreviewStack';

import { createDriver } from './createDriver';
import { installFontScale } from './emulateFontScale';
import type { Flow, Step } from './flow';
import { findAccessibilityViolations, findLayoutProblems } from './pageChecks';
import { applyVariant, DEFAULT_VARIANT, type Variant } from './variants';

const AFTERNOON_HOUR = 14;
/** Chromium logs this line itself, for a request that a step makes fail. */
const FAILED_REQUEST_LOG = /^Failed to load resource: (net::ERR_FAILED|.* status of (400|401|403|429|500))/;

export interface CapturePlan {
  outputDirectory: string;
  scale: 'css' | 'device';
  /** Returns nothing for a step that only leads to a later one. */
  listCaptures(flow: Flow, step: Step): { variant: Variant; fileName: string }[];
}

export interface FlowResult {
  screenshotCount: number;
  problems: string[];
}

/** The emulators use the real clock, so the time zone is what sets the time of day. */
function getAfternoonTimeZone(now: Date): string {
  const offsetHours = ((AFTERNOON_HOUR - now.getUTCHours() + 35) % 24) - 11;
  // These zones' signs are inverted.
  return `Etc/GMT${offsetHours > 0 ? '-' : '+'}${Math.abs(offsetHours)}`;
}

export async function captureFlow(stack: PreviewStack, flow: Flow, plan: CapturePlan): Promise<FlowResult> {
  const result: FlowResult = { screenshotCount: 0, problems: [] };
  const steps = flow.steps.slice(0, flow.steps.findLastIndex((step) => plan.listCaptures(flow, step).length > 0) + 1);
  if (steps.length === 0) return result;

  const timeZone = getAfternoonTimeZone(new Date());
  const preview = await stack.openPreview({ locale: flow.locale, timeZone });
  const { page } = preview;
  const cdpSession = await page.context().newCDPSession(page);
  const driver = await createDriver({ preview, reddit: stack.reddit, loginId: `${flow.name}-flow`, timeZone });

  async function captureStep(step: Step): Promise<string[]> {
    const problems: string[] = [];
    const captures = plan.listCaptures(flow, step);
    if (!step.isTransient || captures.length === 0) await step.run(driver);
    await driver.waitUntilSettled();

    for (const { variant, fileName } of captures) {
      await applyVariant(page, cdpSession, variant);
      if (step.isTransient) await step.run(driver).then(driver.waitUntilSettled);
      await page.screenshot({ path: path.join(plan.outputDirectory, fileName), scale: plan.scale });
      result.screenshotCount++;
      problems.push(...(await findLayoutProblems(page)).map((problem) => `${problem} (${variant.name})`));
      if (variant.isAudited) problems.push(...(await findAccessibilityViolations(page)));
    }
    if (captures.length > 0) await applyVariant(page, cdpSession, DEFAULT_VARIANT);

    const logs = preview.problems
      .splice(0)
      .filter((log) => !FAILED_REQUEST_LOG.test(log) && !step.expectedLog?.test(log));
    return [...new Set([...problems, ...logs.map((log) => `Console: ${log}`)])];
  }

  let stepName = 'setUp';
  try {
    if (steps.some((step) => step.hasLargeText)) await installFontScale(page);
    await flow.setUp?.(driver);
    for (const step of steps) {
      stepName = step.name;
      result.problems.push(...(await captureStep(step)).map((problem) => `${flow.name}-${step.name}: ${problem}`));
    }
  } catch (error) {
    result.problems.push(`${flow.name}-${stepName}: the flow stopped: ${error}`);
  } finally {
    await page.context().close();
  }
  return result;
}
