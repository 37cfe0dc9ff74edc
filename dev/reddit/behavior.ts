import { z } from 'zod';

export const behaviorSchema = z.strictObject({
  latencyMs: z.number().nonnegative().default(0),
  /** Resets every connection, except those to /control. */
  isOffline: z.boolean().default(false),
  /** Clients measured `plus24Hours`. The OpenAPI document reads as `exclusive`. */
  endsAtReading: z.enum(['plus24Hours', 'exclusive']).default('plus24Hours'),
  reportFilter: z.enum(['honored', 'ignored', 'refused']).default('honored'),
  idleRows: z.enum(['omitted', 'zero']).default('omitted'),
  /** The number of most recent hourly buckets that reports leave out. */
  reportLagHours: z.number().nonnegative().default(0),
  /** `unicodeMinus` writes a negative offset with U+2212, as the example in the OpenAPI document does. */
  hourNotation: z.enum(['offset', 'utc', 'unicodeMinus']).default('offset'),
  effectiveStatusLagMs: z.number().nonnegative().default(120_000),
  accessTokenLifetimeSeconds: z.number().positive().default(3600),
  rotatesRefreshTokens: z.boolean().default(false),
  badRefreshTokenError: z.enum(['numeric', 'invalid_grant']).default('numeric'),
  /** Lowers a larger `page.size`, so that a small dataset spans several pages. */
  maxPageSize: z.int().positive().default(1000),
  enforcesQuotas: z.boolean().default(true),
  /** The request log retains every body, which distorts a heap measurement in the same process. */
  logsRequests: z.boolean().default(true),
});

export type Behavior = z.output<typeof behaviorSchema>;
