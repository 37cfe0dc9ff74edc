import rejectionCatalog from './rejectionCatalog.json';

interface RejectionDescription {
  title: string;
  advice: string;
}

const DESCRIPTIONS_BY_CODE = new Map<string | null, RejectionDescription>(
  rejectionCatalog.flatMap(({ title, advice, codes }) => codes.map((code) => [code, { title, advice }] as const)),
);

const UNKNOWN_REJECTION: RejectionDescription = {
  title: 'Didn’t pass review',
  advice: 'Open the ad on Reddit Ads to see what to change.',
};

export function isKnownRejectionCode(code: string): boolean {
  return DESCRIPTIONS_BY_CODE.has(code);
}

export function describeRejection(code: string | null): RejectionDescription {
  return DESCRIPTIONS_BY_CODE.get(code) ?? UNKNOWN_REJECTION;
}
