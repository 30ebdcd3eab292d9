import { describe, expect, it } from 'vitest';
import { z } from 'zod';
import document from '../../../openapi.json' with { type: 'json' };

const objectSchema = z.record(z.string(), z.unknown());
const CONSTRAINT_KEYWORDS = ['enum', 'const', 'format', 'pattern'];
/** Opaque values that the server issued, which it validates and never stores. */
const TOKEN_PARAMETERS = ['cursor', 'signature'];

interface TextField {
  name: string;
  annotation: unknown;
  /** Whether `checkRequestText` reaches the field. */
  isReachable: boolean;
}

const components: Record<string, unknown> = document.components.schemas;

function listTextFields(value: unknown, name: string, isReachable: boolean): TextField[] {
  const schema = objectSchema.safeParse(value).data;
  if (!schema) return [];
  if (typeof schema.$ref === 'string') {
    return listTextFields(
      components[schema.$ref.replace('#/components/schemas/', '')],
      name,
      isReachable,
    );
  }
  if ([schema.type].flat().includes('string')) {
    const isConstrained = CONSTRAINT_KEYWORDS.some((keyword) => keyword in schema);
    const annotation = schema['x-text-check'];
    return isConstrained && !annotation ? [] : [{ name, annotation, isReachable }];
  }
  const properties = Object.entries(objectSchema.safeParse(schema.properties).data ?? {});
  return [
    ...properties.flatMap(([key, child]) => listTextFields(child, `${name}.${key}`, isReachable)),
    ...[schema.items, schema.anyOf, schema.oneOf, schema.allOf]
      .flat()
      .flatMap((child) => listTextFields(child, name, isReachable)),
    ...[schema.additionalProperties, schema.prefixItems]
      .flat()
      .flatMap((child) => listTextFields(child, name, false)),
  ];
}

const operationSchema = z.object({
  operationId: z.string(),
  'x-access': z.string(),
  parameters: z
    .array(z.object({ name: z.string(), in: z.string(), schema: z.unknown() }))
    .default([]),
  requestBody: z
    .object({ content: z.record(z.string(), z.object({ schema: z.unknown() })) })
    .optional(),
});

function listOperationFields(operation: z.infer<typeof operationSchema>): TextField[] {
  const { operationId, parameters, requestBody } = operation;
  return [
    ...parameters
      .filter((parameter) => parameter.in === 'query' && !TOKEN_PARAMETERS.includes(parameter.name))
      .flatMap(({ name, schema }) => listTextFields(schema, `${operationId}?${name}`, false)),
    ...Object.entries(requestBody?.content ?? {}).flatMap(([mediaType, { schema }]) =>
      listTextFields(
        schema,
        operationId,
        mediaType === 'application/json' && operation['x-access'] !== 'public',
      ),
    ),
  ];
}

function isCovered({ annotation, isReachable }: TextField): boolean {
  if (annotation === 'checked') return isReachable;
  return typeof annotation === 'string' && /^exempt: \S/.test(annotation);
}

const fields = Object.values(document.paths)
  .flatMap((pathItem) => Object.values<unknown>(pathItem))
  .flatMap((operation) => listOperationFields(operationSchema.parse(operation)));

describe('free-text request fields', () => {
  it.each(fields)('checks $name or exempts it with a reason', (field) => {
    expect(isCovered(field)).toBe(true);
  });

  it('finds a field behind a reference', () => {
    expect(fields.map(({ name }) => name)).toContain('completeOnboarding.displayName');
  });

  it('counts a plain string in a nested list as not covered', () => {
    const schema = { properties: { tags: { items: { type: ['string', 'null'] } } } };
    expect(listTextFields(schema, 'example', true).map(isCovered)).toEqual([false]);
  });
});
