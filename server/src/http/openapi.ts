import {
  OpenApiGeneratorV31,
  OpenAPIRegistry,
  type RouteConfig,
} from '@asteasolutions/zod-to-openapi';
import { z } from 'zod';
import type { Feature } from '../feature.js';
import { gatewayEventSchemas } from '../realtime/frames.js';
import type { Route } from './route.js';

const errorSchema = z
  .object({
    code: z.string(),
    message: z.string(),
    details: z.record(z.string(), z.unknown()).optional(),
  })
  .meta({ id: 'ErrorBody' });

const describeJson = (schema: z.ZodType) => ({ 'application/json': { schema } });

function describeSuccess(route: Route): RouteConfig['responses'] {
  if (route.contentType) {
    return {
      200: { description: 'Success', content: { [route.contentType]: { schema: z.string() } } },
    };
  }
  if (!route.response) return { 204: { description: 'Success' } };
  return {
    [route.status ?? 200]: { description: 'Success', content: describeJson(route.response) },
  };
}

function describeOperation(route: Route, featureName: string): RouteConfig {
  const content = route.multipartBody
    ? { 'multipart/form-data': { schema: route.multipartBody } }
    : route.body && describeJson(route.body);
  return {
    method: route.method,
    path: route.path.replace(/:(\w+)/g, '{$1}'),
    operationId: route.operationId,
    tags: [featureName],
    security: route.access === 'public' ? [] : [{ sessionToken: [] }],
    'x-access': route.access,
    request: {
      params: route.params,
      query: route.query,
      body: content && { required: true, content },
    },
    responses: {
      ...describeSuccess(route),
      default: { description: 'Error', content: describeJson(errorSchema) },
    },
  };
}

function listRealtimeSchemas(features: Feature[]): z.ZodType[] {
  const eventSchemas = [
    ...gatewayEventSchemas,
    ...features.flatMap((feature) => feature.events ?? []),
  ];
  const commands = features.flatMap((feature) => feature.socketCommands ?? []);
  const commandShapes = commands.map(
    ({ name, payload, result }) => [name, z.object({ payload, result })] as const,
  );
  const notifications = features.flatMap((feature) => Object.values(feature.notifications ?? {}));
  return [
    z.union(eventSchemas).meta({ id: 'RealtimeEvent' }),
    z.object(Object.fromEntries(commandShapes)).meta({ id: 'SocketCommands' }),
    z.enum(notifications.map(({ type }) => type)).meta({ id: 'NotificationType' }),
  ];
}

export function buildOpenApiDocument(features: Record<string, Feature>) {
  const registry = new OpenAPIRegistry();
  registry.registerComponent('securitySchemes', 'sessionToken', { type: 'http', scheme: 'bearer' });
  for (const [featureName, feature] of Object.entries(features)) {
    feature.routes?.forEach((route) =>
      registry.registerPath(describeOperation(route, featureName)),
    );
  }
  const definitions = [...registry.definitions, ...listRealtimeSchemas(Object.values(features))];
  return new OpenApiGeneratorV31(definitions, {
    sortComponents: 'alphabetically',
  }).generateDocument({
    openapi: '3.1.0',
    info: { title: 'Footlight API', version: '1.0.0' },
  });
}
