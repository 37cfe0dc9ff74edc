/** Every request since this module loaded. `text` holds its URL, headers and body. */
export const requests: { url: string; text: string }[] = [];

const sendRequest = globalThis.fetch;

globalThis.fetch = (url, options = {}) => {
  const text = JSON.stringify([String(url), [...new Headers(options.headers)], String(options.body)]);
  requests.push({ url: String(url), text });
  return sendRequest(url, options);
};
