import { readdirSync, readFileSync, statSync } from 'node:fs';
import path from 'node:path';

import { ROOT_DIRECTORY, runExpo } from './expoCli';
import { findDevelopmentSources } from './findDevelopmentSources';

const PLATFORMS = ['ios', 'android'];
const OUTPUT_DIRECTORY = path.join(ROOT_DIRECTORY, 'dist');

function checkBundle(platform: string): void {
  const directory = path.join(OUTPUT_DIRECTORY, '_expo/static/js', platform);
  const fileName = readdirSync(directory).find((name) => name.endsWith('.hbc'));
  if (!fileName) throw new Error(`${directory} holds no Hermes bytecode`);
  const bundlePath = path.join(directory, fileName);

  const { sources } = JSON.parse(readFileSync(`${bundlePath}.map`, 'utf8'));
  const developmentSources = findDevelopmentSources(sources);
  if (developmentSources.length > 0) {
    throw new Error(`The ${platform} bundle contains development code: ${developmentSources.join(', ')}`);
  }
  console.log(
    `${platform}: ${(statSync(bundlePath).size / 1e6).toFixed(2)} MB of bytecode, nothing from dev/ or test/`,
  );
}

async function buildBundles(): Promise<void> {
  const platformArgs = PLATFORMS.flatMap((platform) => ['--platform', platform]);
  await runExpo(['export', ...platformArgs, '--source-maps', '--output-dir', OUTPUT_DIRECTORY], {
    cwd: ROOT_DIRECTORY,
  });
  PLATFORMS.forEach(checkBundle);
}

buildBundles().catch((error: Error) => {
  console.error(error.message);
  process.exitCode = 1;
});
