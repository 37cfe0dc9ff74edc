import { isRegExp } from 'node:util/types';
import { z } from 'zod';

const matcherSchema = z.strictObject({
  method: z.string().toUpperCase().optional(),
  /** A regular expression, tested against the path as the request log shows it. */
  path: z.union([z.string(), z.custom<RegExp>(isRegExp)]).default(''),
  /** The number of requests to affect. JSON cannot hold Infinity, so null means the same. */
  count: z.union([z.int().positive(), z.literal(Infinity), z.null()]).default(1),
  /** The number of matching requests to leave unaffected first. */
  skip: z.int().nonnegative().default(0),
});

const statusSchema = z.int().min(200).max(599);

const faultSchema = z.discriminatedUnion('type', [
  matcherSchema.extend({
    type: z.literal('status'),
    status: statusSchema,
    body: z.unknown().optional(),
    message: z.string().optional(),
    headers: z.record(z.string(), z.string()).optional(),
  }),
  matcherSchema.extend({ type: z.literal('rateLimit'), resetSeconds: z.int().nonnegative().default(1) }),
  matcherSchema.extend({ type: z.literal('lostResponse'), status: statusSchema.optional() }),
  matcherSchema.extend({ type: z.literal('delay'), delayMs: z.number().nonnegative() }),
  matcherSchema.extend({ type: z.literal('foreignNextUrl'), nextUrl: z.string() }),
  matcherSchema.extend({
    type: z.enum([
      'truncatedJson',
      'noResponse',
      'connectionReset',
      'hold',
      'loopingNextUrl',
      'unreadableEntity',
      'nullFields',
      'unknownEnums',
    ]),
  }),
]);

export type FaultInput = z.input<typeof faultSchema>;
export type FaultRule = z.output<typeof faultSchema>;

export interface FaultHandle {
  id: number;
  /** Resolves when the fault first affects a request. */
  matched: Promise<void>;
  /** Sends the responses that a `hold` fault holds, and lets later ones pass. */
  release(): void;
  remove(): void;
}

interface Signal {
  promise: Promise<void>;
  resolve(): void;
}

interface Fault {
  rule: FaultRule;
  pathPattern: RegExp;
  matchCount: number;
  matched: Signal;
  released: Signal;
}

function createSignal(): Signal {
  let resolve!: () => void;
  const promise = new Promise<void>((resolvePromise) => {
    resolve = resolvePromise;
  });
  return { promise, resolve };
}

function isExhausted({ rule, matchCount }: Fault): boolean {
  return matchCount >= rule.skip + (rule.count ?? Infinity);
}

export class FaultStore {
  private readonly faults = new Map<number, Fault>();
  private lastId = 0;

  addFault(input: FaultInput): FaultHandle {
    const rule = faultSchema.parse(input);
    const id = ++this.lastId;
    const matched = createSignal();
    this.faults.set(id, { rule, pathPattern: new RegExp(rule.path), matchCount: 0, matched, released: createSignal() });
    return { id, matched: matched.promise, release: () => this.releaseFault(id), remove: () => this.removeFault(id) };
  }

  /** Returns the first fault that affects the request. Each earlier one that skips the request counts it. */
  consumeFault(method: string, path: string): Fault | undefined {
    for (const fault of this.faults.values()) {
      const isMatch = (fault.rule.method ?? method) === method && path.search(fault.pathPattern) >= 0;
      if (!isMatch || isExhausted(fault)) continue;
      fault.matchCount++;
      if (fault.matchCount <= fault.rule.skip) continue;
      fault.matched.resolve();
      return fault;
    }
    return undefined;
  }

  listPendingFaults(): (FaultRule & { id: number })[] {
    return [...this.faults]
      .filter(([, fault]) => !isExhausted(fault))
      .map(([id, { rule, pathPattern }]) => ({ ...rule, id, path: pathPattern.source }));
  }

  releaseFault(id: number): void {
    this.faults.get(id)?.released.resolve();
  }

  clear(): void {
    [...this.faults.keys()].forEach((id) => this.removeFault(id));
  }

  private removeFault(id: number): void {
    this.releaseFault(id);
    this.faults.delete(id);
  }
}
