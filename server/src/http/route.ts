import type { Request, Response } from 'express';
import { z } from 'zod';
import type { AppContext } from '../context.js';
import { checkRequestText } from '../features/text-check/request-check.js';
import type { SessionUser } from '../features/users/session-user.js';
import { authenticateToken, type Access } from './access.js';
import { consumeRateLimit, type RateLimit } from './rate-limit.js';
import { parseInput } from './validation.js';

interface RouteDescription<Params, Query, Body, Result> {
  method: 'get' | 'post' | 'put' | 'patch' | 'delete';
  /** Express syntax: `/stars/:starId`. */
  path: string;
  /** Names the app's generated request function. */
  operationId: string;
  params?: Params;
  query?: Query;
  body?: Body;
  /** Documents a multipart body, which the handler reads from `request`. */
  multipartBody?: z.ZodObject;
  /** Also strips undeclared properties from the result. Without it the status is 204. */
  response?: Result;
  /** Marks a response that is not JSON, which the handler writes to `response`. */
  contentType?: string;
  status?: 201;
}

export interface Route extends RouteDescription<z.ZodObject, z.ZodObject, z.ZodType, z.ZodType> {
  access: Access | 'public';
  handleRequest: (context: AppContext, request: Request, response: Response) => Promise<void>;
}

interface HandlerInput<Params, Query, Body> {
  context: AppContext;
  params: z.output<Params>;
  query: z.output<Query>;
  body: z.output<Body>;
  request: Request;
  response: Response;
}

interface AuthenticatedInput {
  user: SessionUser;
  /** The text check warned and the body has `sendAnyway: true`: hold the content for staff. */
  isTextHeld: boolean;
}

type HandlerResult<Result> = Promise<z.input<Result>> | z.input<Result>;
type AnyRouteDescription = RouteDescription<z.ZodObject, z.ZodObject, z.ZodType, z.ZodType>;

function parsePart<Schema extends z.ZodType>(
  schema: Schema | undefined,
  input: unknown,
): z.output<Schema>;
function parsePart(schema: z.ZodType | undefined, input: unknown): unknown {
  return schema && parseInput(schema, input);
}

function parseRequest<
  Params extends z.ZodObject,
  Query extends z.ZodObject,
  Body extends z.ZodType,
>(route: RouteDescription<Params, Query, Body, z.ZodType>, request: Request) {
  return {
    params: parsePart(route.params, request.params),
    query: parsePart(route.query, route.query && request.query),
    body: parsePart(route.body, request.body),
  };
}

function sendResult(route: AnyRouteDescription, response: Response, result: unknown): void {
  if (route.contentType) return;
  if (route.response) response.status(route.status ?? 200).json(route.response.parse(result));
  else response.status(204).end();
}

/** Declares an authenticated operation: access, rate limit, validation, text check, handler. */
export function defineRoute<
  Params extends z.ZodObject,
  Query extends z.ZodObject,
  Body extends z.ZodType,
  Result extends z.ZodType = z.ZodUnknown,
>(
  route: RouteDescription<Params, Query, Body, Result> & {
    access: Access;
    /** Counted per user. */
    rateLimit?: RateLimit;
    handler: (
      input: HandlerInput<Params, Query, Body> & AuthenticatedInput,
    ) => HandlerResult<Result>;
  },
): Route {
  return {
    ...route,
    async handleRequest(context, request, response) {
      const token = request.headers.authorization?.match(/^Bearer (\S+)$/i)?.[1];
      const user = await authenticateToken(context, token, route.access);
      if (route.rateLimit) await consumeRateLimit(context, route.rateLimit, user.id);
      const input = parseRequest(route, request);
      const isTextHeld = route.body
        ? await checkRequestText(context, user, route.body, input.body)
        : false;
      const result = await route.handler({
        ...input,
        context,
        user,
        isTextHeld,
        request,
        response,
      });
      sendResult(route, response, result);
    },
  };
}

/** Declares an operation that needs no session. */
export function definePublicRoute<
  Params extends z.ZodObject,
  Query extends z.ZodObject,
  Body extends z.ZodType,
  Result extends z.ZodType = z.ZodUnknown,
>(
  route: RouteDescription<Params, Query, Body, Result> & {
    handler: (input: HandlerInput<Params, Query, Body>) => HandlerResult<Result>;
  },
): Route {
  return {
    ...route,
    access: 'public',
    async handleRequest(context, request, response) {
      const input = parseRequest(route, request);
      sendResult(route, response, await route.handler({ ...input, context, request, response }));
    },
  };
}
