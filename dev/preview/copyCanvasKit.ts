import { cpSync } from 'node:fs';
import path from 'node:path';

export const DEV_DIRECTORY = path.resolve(__dirname, '..');

/** Puts Skia's web runtime where the preview's script tag loads it. */
export function copyCanvasKit(): void {
  const sourceDirectory = path.dirname(require.resolve('canvaskit-wasm/bin/full/canvaskit.js'));
  cpSync(sourceDirectory, path.join(DEV_DIRECTORY, 'public/canvaskit'), { recursive: true });
}
