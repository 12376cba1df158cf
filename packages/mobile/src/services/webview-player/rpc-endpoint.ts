import { AppError, type AppErrorCode, getErrorCode } from '@regnal/core/errors';
import { z } from 'zod';

export type RpcMethods = Record<string, { input: z.ZodType; output: z.ZodType }>;
export type RpcInput<Method extends RpcMethods[string]> = z.output<Method['input']>;
export type RpcOutput<Method extends RpcMethods[string]> = z.output<Method['output']>;
export type RpcHandlers<Methods extends RpcMethods> = {
  [Name in keyof Methods]: (input: RpcInput<Methods[Name]>) => Promise<RpcOutput<Methods[Name]>>;
};

/** The codes that keep their meaning across the bridge. Any other arrives as `unexpected`. */
const ERROR_CODES = [
  'interaction_required',
  'music_request_failed',
  'music_unauthorized',
  'network_unavailable',
  'playback_failed',
  'rate_limited',
  'service_unavailable',
  'subscription_required',
  'unauthorized',
  'unexpected',
] as const satisfies AppErrorCode[];

const envelopeSchema = z.discriminatedUnion('type', [
  z.object({
    type: z.literal('call'),
    id: z.int(),
    method: z.string(),
    input: z.unknown().optional(),
  }),
  z.object({ type: z.literal('result'), id: z.int(), output: z.unknown().optional() }),
  z.object({
    type: z.literal('error'),
    id: z.int(),
    code: z.enum(ERROR_CODES).catch('unexpected'),
    message: z.string(),
  }),
]);

type Envelope =
  | Exclude<z.output<typeof envelopeSchema>, { type: 'error' }>
  | { type: 'error'; id: number; code: AppErrorCode; message: string };

export interface RpcEndpointOptions<Local extends RpcMethods, Remote extends RpcMethods> {
  localMethods: Local;
  remoteMethods: Remote;
  handlers: RpcHandlers<Local>;
  postMessage(message: string): void;
}

/** One side of a two-way RPC over text messages. It validates everything that it receives. */
export class RpcEndpoint<Local extends RpcMethods, Remote extends RpcMethods> {
  private readonly pendingCalls = new Map<
    number,
    { resolve(output: unknown): void; reject(error: Error): void }
  >();
  private nextCallId = 1;
  private isClosed = false;

  constructor(private readonly options: RpcEndpointOptions<Local, Remote>) {}

  async call<Name extends keyof Remote & string>(
    method: Name,
    input: RpcInput<Remote[Name]>,
  ): Promise<RpcOutput<Remote[Name]>> {
    const id = this.nextCallId++;
    const output = await new Promise((resolve, reject) => {
      this.pendingCalls.set(id, { resolve, reject });
      this.send({ type: 'call', id, method, input });
    }).finally(() => this.pendingCalls.delete(id));
    return this.options.remoteMethods[method]?.output.parse(output) as RpcOutput<Remote[Name]>;
  }

  /** Throws if `message` is not a valid envelope. */
  receiveMessage(message: string): void {
    const envelope = envelopeSchema.parse(JSON.parse(message));
    const { id } = envelope;
    switch (envelope.type) {
      case 'call':
        this.runHandler(envelope.method, envelope.input).then(
          (output) => this.send({ type: 'result', id, output }),
          (error) =>
            this.send({ type: 'error', id, code: getErrorCode(error), message: String(error) }),
        );
        break;
      case 'result':
        this.pendingCalls.get(id)?.resolve(envelope.output);
        break;
      case 'error':
        this.pendingCalls.get(id)?.reject(new AppError(envelope.code, envelope.message));
        break;
    }
  }

  /** Rejects the pending calls with `error`, and sends nothing more. */
  close(error: Error): void {
    this.isClosed = true;
    this.pendingCalls.forEach((call) => call.reject(error));
  }

  private async runHandler(method: keyof Local & string, input: unknown): Promise<unknown> {
    const { localMethods, handlers } = this.options;
    if (!Object.hasOwn(localMethods, method)) throw new Error(`Unknown method ${method}`);
    return handlers[method](localMethods[method]?.input.parse(input) as never);
  }

  private send(envelope: Envelope): void {
    if (!this.isClosed) this.options.postMessage(JSON.stringify(envelope));
  }
}
