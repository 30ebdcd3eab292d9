import type { z } from 'zod';
import type { AppContext } from '../context.js';
import type { SessionUser } from '../features/users/session-user.js';
import { parseInput } from '../http/validation.js';

/** Runs on `join` and again after `reauthorizeUser`; `false` removes the subscription. */
export type ChannelAuthorizer = (
  context: AppContext,
  user: SessionUser,
  id: string,
) => Promise<boolean | ChannelGrant>;

export interface ChannelGrant {
  /** The subscriber moderates the channel and also receives events of users who block them. */
  ignoresBlocks: true;
}

/** One authenticated socket. */
export interface SocketConnection {
  id: string;
  user: SessionUser;
  /** Writes one event to this socket without batching. */
  sendEvent: (event: { type: string }) => void;
  onClose: (listener: () => void) => void;
}

/** A request and its reply over the socket, for state that lives on the connected node. */
export interface SocketCommand {
  name: string;
  payload: z.ZodType;
  result: z.ZodType;
  runCommand: (
    context: AppContext,
    connection: SocketConnection,
    payload: unknown,
  ) => Promise<unknown>;
}

export function defineSocketCommand<Payload extends z.ZodType, Result extends z.ZodType>(command: {
  name: string;
  payload: Payload;
  result: Result;
  handler: (input: {
    context: AppContext;
    connection: SocketConnection;
    payload: z.output<Payload>;
  }) => Promise<z.input<Result>>;
}): SocketCommand {
  return {
    ...command,
    async runCommand(context, connection, input) {
      const payload = parseInput(command.payload, input);
      return command.result.parse(await command.handler({ context, connection, payload }));
    },
  };
}
