import { writeFile } from 'node:fs/promises';
import path from 'node:path';
import { format } from 'prettier';
import { PROJECT_DIRECTORY } from '../../dev/environment';
import { runEntryPoint } from '../../dev/runEntryPoint';
import { buildOpenApiDocument } from './buildOpenApiDocument';

const OUTPUT_PATH = path.join(PROJECT_DIRECTORY, 'docs/openapi.json');

async function writeOpenApiDocument(): Promise<void> {
  const json = JSON.stringify(await buildOpenApiDocument());
  await writeFile(OUTPUT_PATH, await format(json, { parser: 'json' }));
}

runEntryPoint(writeOpenApiDocument);
