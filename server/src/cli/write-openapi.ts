import { writeFile } from 'node:fs/promises';
import { features } from '../features.js';
import { buildOpenApiDocument } from '../http/openapi.js';

const json = JSON.stringify(buildOpenApiDocument(features), null, 2);
await writeFile(new URL('../../openapi.json', import.meta.url), `${json}\n`);
