import { once } from 'node:events';
import { mkdtemp, rm } from 'node:fs/promises';
import type { AddressInfo } from 'node:net';
import { tmpdir } from 'node:os';
import path from 'node:path';

import express from 'express';
import type { Browser } from 'playwright-core';

import { LOOPBACK_HOST } from '@/dev/backend/addresses';
import { startBackendStack, type BackendStack } from '@/dev/backend/startBackendStack';
import { copyCanvasKit, DEV_DIRECTORY } from '@/dev/preview/copyCanvasKit';
import { runExpo } from '@/scripts/expoCli';

import { launchBrowser, openPreview, type Preview, type PreviewOptions } from './browser';

export interface PreviewStack extends Pick<BackendStack, 'reddit' | 'close'> {
  openPreview(options?: PreviewOptions): Promise<Preview>;
}

function exportPreview(outputDirectory: string): Promise<void> {
  copyCanvasKit();
  return runExpo(['export', '--platform', 'web', '--no-minify', '--output-dir', outputDirectory], {
    cwd: DEV_DIRECTORY,
    stdio: ['ignore', 'ignore', 'inherit'],
    environment: { NODE_ENV: 'production' },
  });
}

/** Exports the browser preview, and serves it with its own backend and Chromium, all on free ports. */
export async function startPreviewStack(
  redditOptions?: Parameters<typeof startBackendStack>[0]['redditOptions'],
): Promise<PreviewStack> {
  const directory = await mkdtemp(path.join(tmpdir(), 'pacelight-preview-'));
  const server = express()
    .use(express.static(directory))
    .use((_request, response) => response.sendFile('index.html', { root: directory }))
    .listen(0, LOOPBACK_HOST);
  let browser: Browser | undefined;
  let backend: BackendStack | undefined;

  async function close(): Promise<void> {
    await browser?.close();
    await backend?.close();
    server.close().closeAllConnections();
    await rm(directory, { recursive: true });
  }

  try {
    await once(server, 'listening');
    const origin = `http://${LOOPBACK_HOST}:${(server.address() as AddressInfo).port}`;
    browser = await launchBrowser();
    await exportPreview(directory);
    backend = await startBackendStack({ previewOrigins: [origin], redditOptions });
    const { reddit, addresses } = backend;
    return { reddit, close, openPreview: (options) => openPreview(browser, { ...options, origin, addresses }) };
  } catch (error) {
    await close();
    throw error;
  }
}
