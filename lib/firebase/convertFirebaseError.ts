import { FirebaseError } from 'firebase/app';
import { FunctionsError } from 'firebase/functions';

import { RequestError, type RequestErrorCode } from '@/core/requestError';
import { BillingError } from '@/core/services/billing';
import type { RefusalReason } from '@/functions/contract';

/** Firestore's codes have no prefix. Functions and Firestore report a failed `fetch` as `internal` and `unknown`. */
const REQUEST_ERROR_CODES: Record<string, RequestErrorCode> = {
  'auth/network-request-failed': 'network',
  'auth/timeout': 'timeout',
  'auth/too-many-requests': 'rateLimited',
  'functions/deadline-exceeded': 'timeout',
  'functions/internal': 'network',
  'functions/invalid-argument': 'refused',
  'functions/permission-denied': 'forbidden',
  'functions/resource-exhausted': 'rateLimited',
  'functions/unauthenticated': 'forbidden',
  'permission-denied': 'forbidden',
  unknown: 'network',
};

const REFUSAL_ERROR_FACTORIES: Record<RefusalReason, (cause: Error) => Error> = {
  invalidGrant: (cause) => new RequestError('unauthorized', cause.message, { cause }),
  otherLogin: (cause) => new BillingError('otherLogin', cause.message, { cause }),
  unknownPurchase: (cause) => new BillingError('unknownPurchase', cause.message, { cause }),
};

function isRefusalReason(details: unknown): details is RefusalReason {
  return typeof details === 'string' && details in REFUSAL_ERROR_FACTORIES;
}

/** Only the function's explicit `invalidGrant` becomes `unauthorized`, because that code ends the session. */
export function convertFirebaseError(error: unknown): unknown {
  if (error instanceof FunctionsError && isRefusalReason(error.details)) {
    return REFUSAL_ERROR_FACTORIES[error.details](error);
  }
  if (error instanceof FirebaseError) {
    const code = REQUEST_ERROR_CODES[error.code] ?? 'serverError';
    return new RequestError(code, `Firebase request failed with code ${error.code}`, { cause: error });
  }
  return error;
}
