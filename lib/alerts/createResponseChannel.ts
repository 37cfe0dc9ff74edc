import type { Alerts, NotificationResponse } from '@/core/services/alerts';

interface ResponseChannel {
  publishResponse(response: NotificationResponse): void;
  onResponse: Alerts['onResponse'];
}

/** Delivers each response to one listener, and buffers the latest response while there is none. */
export function createResponseChannel(): ResponseChannel {
  let currentListener: ((response: NotificationResponse) => void) | null = null;
  let bufferedResponse: NotificationResponse | null = null;

  function publishResponse(response: NotificationResponse): void {
    bufferedResponse = currentListener ? null : response;
    currentListener?.(response);
  }

  return {
    publishResponse,
    onResponse(listener) {
      currentListener = listener;
      if (bufferedResponse) publishResponse(bufferedResponse);
      return () => {
        if (currentListener === listener) currentListener = null;
      };
    },
  };
}
