import { HttpsError, type CallableRequest } from 'firebase-functions/https';
import type { ZodType } from 'zod';

import type { Callables, RefusalReason } from './contract';

export type CallableResponse<Name extends keyof Callables> = Promise<Callables[Name]['response']>;

/** The error names the invalid fields but not their values, which can be tokens. */
export function parseRequestData<Data>(request: CallableRequest<unknown>, schema: ZodType<Data>): Data {
  const result = schema.safeParse(request.data);
  if (!result.success) {
    const fieldPaths = result.error.issues.map((issue) => ['data', ...issue.path].join('.'));
    throw new HttpsError('invalid-argument', `Invalid ${fieldPaths.join(', ')}`);
  }
  return result.data;
}

/** Returns the uid of a caller who signed in with the custom token of a Reddit login. */
export function requireConnectedUserId({ auth }: CallableRequest<unknown>): string {
  if (auth?.token.firebase.sign_in_provider !== 'custom') {
    throw new HttpsError('unauthenticated', 'The caller must be signed in with a custom token');
  }
  return auth.uid;
}

export function createRefusalError(reason: RefusalReason, message: string): HttpsError {
  return new HttpsError('permission-denied', message, reason);
}
