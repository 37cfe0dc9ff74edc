import { z } from 'zod/v3';

import { parseJson } from '@/core/parseJson';
import { RequestError, type RequestErrorCode } from '@/core/requestError';

import { describeEndpoint, type Endpoint } from './endpoints';

const MAX_SERVER_MESSAGE_LENGTH = 240;

const messageSchema = z.object({ message: z.string().nullish() });
const errorBodySchema = z.object({ error: messageSchema.extend({ fields: z.array(messageSchema).nullish() }) });

const CODES_BY_STATUS: Partial<Record<number, RequestErrorCode>> = {
  401: 'unauthorized',
  403: 'forbidden',
  404: 'notFound',
  408: 'timeout',
  429: 'rateLimited',
};

function getErrorCode(status: number): RequestErrorCode {
  if (status >= 500) return 'serverError';
  return CODES_BY_STATUS[status] ?? (status >= 400 ? 'refused' : 'badResponse');
}

function getServerMessage(bodyText: string): string | undefined {
  const error = parseJson(bodyText, errorBodySchema)?.error;
  const fieldMessages = new Set(error?.fields?.map(({ message }) => message));
  const text = ([...fieldMessages].join(' ').trim() || (error?.message ?? '')).replace(/\s+/g, ' ').trim();
  if (text === '') return undefined;
  return text.length > MAX_SERVER_MESSAGE_LENGTH ? `${text.slice(0, MAX_SERVER_MESSAGE_LENGTH - 1).trimEnd()}…` : text;
}

export function createEndpointError(code: RequestErrorCode, endpoint: Endpoint, problem: string): RequestError {
  return new RequestError(code, `${describeEndpoint(endpoint)} ${problem}`);
}

export function createStatusError(endpoint: Endpoint, status: number, bodyText: string): RequestError {
  return new RequestError(getErrorCode(status), `${describeEndpoint(endpoint)} returned status ${status}`, {
    serverMessage: getServerMessage(bodyText),
  });
}
