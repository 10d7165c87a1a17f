import { writeFile } from 'node:fs/promises';
import path from 'node:path';

import { format, resolveConfig } from 'prettier';

import { createOpenApiDocument } from './openApiDocument';

const OUTPUT_PATH = path.resolve(__dirname, '../docs/openapi.json');

async function writeOpenApiDocument(): Promise<void> {
  const options = { ...(await resolveConfig(OUTPUT_PATH)), filepath: OUTPUT_PATH };
  await writeFile(OUTPUT_PATH, await format(JSON.stringify(createOpenApiDocument()), options));
}

void writeOpenApiDocument();
