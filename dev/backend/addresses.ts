export const PROJECT_ID = 'demo-pacelight';
export const LOOPBACK_HOST = '127.0.0.1';
export const DEV_PORTS = { auth: 9099, firestore: 8080, functions: 5001, reddit: 8090, stores: 8091 };

/** Where the Firebase emulators and the two simulators listen. */
export interface BackendAddresses {
  host: string;
  ports: typeof DEV_PORTS;
}

export function getOrigin({ host, ports }: BackendAddresses, serverName: keyof typeof DEV_PORTS): string {
  return `http://${host}:${ports[serverName]}`;
}

export function getOAuthRedirectUrl(addresses: BackendAddresses): string {
  return `${getOrigin(addresses, 'functions')}/${PROJECT_ID}/us-central1/handleOAuthRedirect`;
}

export function getPreviewReturnUrl(previewOrigin: string): string {
  return `${previewOrigin}/oauth-return`;
}
