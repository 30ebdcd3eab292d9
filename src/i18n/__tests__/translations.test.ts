import { readdirSync, readFileSync } from 'node:fs';
import { NotificationType } from '@/api/generated/api.schemas';
import { i18n, NAMESPACES, resources } from '..';

function flattenEntries(value: unknown, prefix = ''): [key: string, text: string][] {
  if (typeof value !== 'object' || value === null) return [[prefix.slice(1), String(value)]];
  return Object.entries(value).flatMap(([key, child]) => flattenEntries(child, `${prefix}.${key}`));
}

const english = new Map(flattenEntries(resources.en));
const spanish = new Map(flattenEntries(resources.es));

/** A plural form may spell its count out. */
const listPlaceholders = (text = '') =>
  [...new Set(text.match(/(?<=\{\{)\w+/g))].filter((name) => name !== 'count').sort();

function listServerErrorCodes(): string[] {
  const paths = readdirSync('server/src', { recursive: true, encoding: 'utf8' }).filter((path) =>
    /(?<!\.test)\.ts$/.test(path),
  );
  const source = paths.map((path) => readFileSync(`server/src/${path}`, 'utf8')).join('\n');
  return [...new Set(source.match(/(?<=new AppError\(\s*\d+,\s*')\w+/g))];
}

describe('translations', () => {
  it('has the same keys in English and Spanish', () => {
    expect([...spanish.keys()].sort()).toEqual([...english.keys()].sort());
  });

  it('uses the same placeholders in both languages', () => {
    const mismatchedKeys = [...english.keys()].filter(
      (key) =>
        listPlaceholders(english.get(key)).join() !== listPlaceholders(spanish.get(key)).join(),
    );

    expect(mismatchedKeys).toEqual([]);
  });

  it('translates every error code of the server', () => {
    const codes = listServerErrorCodes();

    expect(codes).toContain('not_found');
    expect(
      codes.filter((code) => !i18n.exists(`errors.${code}`, { ns: NAMESPACES, count: 1 })),
    ).toEqual([]);
  });

  it('translates every notification type', () => {
    const titleKeys = Object.values(NotificationType).map(
      (type) => `${type.replace('.', ':notifications.')}.title`,
    );

    expect(titleKeys.filter((key) => !i18n.exists(key, { count: 1 }))).toEqual([]);
  });
});
