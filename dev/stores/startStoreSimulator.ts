import { once } from 'node:events';
import type { AddressInfo } from 'node:net';

import cors from 'cors';
import express, { Router } from 'express';

import { createAppStoreApi } from './appStoreApi';
import { DEV_PRODUCT_IDS } from './catalog';
import { createPlayStoreApi } from './playStoreApi';
import { createPurchaseLedger, type PurchaseLedger } from './purchaseLedger';

export interface FunctionsEnvironment {
  parameters: Record<string, string>;
  secrets: Record<string, string>;
}

export interface StoreSimulator {
  url: string;
  /** Points `verifyPurchase` at this simulator, with generated keys. */
  functionsEnvironment: FunctionsEnvironment;
  close(): Promise<void>;
}

/** The routes through which the fake store and tests make and change purchases. */
function createControlRouter(ledger: PurchaseLedger, faultStatuses: Map<string, number>): Router {
  return Router()
    .use(cors(), express.json())
    .get('/accounts/:id/purchases', (request, response) => response.json(ledger.listPurchases(request.params.id)))
    .post('/purchases', (request, response) => response.json(ledger.addPurchase(request.body)))
    .patch('/purchases/:token', (request, response) =>
      response.json(ledger.changePurchase(request.params.token, request.body)),
    )
    .put('/fault', (request, response) => {
      faultStatuses.set(request.body.pathSuffix, request.body.status);
      response.json(null);
    });
}

export async function startStoreSimulator({ host = '127.0.0.1', port = 0 } = {}): Promise<StoreSimulator> {
  const ledger = createPurchaseLedger();
  const appStore = createAppStoreApi(ledger);
  const playStore = createPlayStoreApi(ledger);
  const faultStatuses = new Map<string, number>();

  const server = express()
    .use('/control', createControlRouter(ledger, faultStatuses))
    .use((request, response, next) => {
      const [, status] = [...faultStatuses].find(([pathSuffix]) => request.path.endsWith(pathSuffix)) ?? [];
      return status ? response.sendStatus(status) : next();
    })
    .use('/apple', appStore.router)
    .use('/google', playStore.router)
    .listen(port, host);
  await once(server, 'listening');
  const url = `http://${host === '0.0.0.0' ? '127.0.0.1' : host}:${(server.address() as AddressInfo).port}`;

  return {
    url,
    functionsEnvironment: {
      parameters: {
        MONTHLY_PRODUCT_ID: DEV_PRODUCT_IDS.monthly,
        YEARLY_PRODUCT_ID: DEV_PRODUCT_IDS.yearly,
        ...appStore.getParameters(`${url}/apple`),
        ...playStore.getParameters(`${url}/google`),
      },
      secrets: { ...appStore.secrets, ...playStore.secrets },
    },
    async close() {
      server.close().closeAllConnections();
      await once(server, 'close');
    },
  };
}
