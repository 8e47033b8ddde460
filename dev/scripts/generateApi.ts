/** Writes server/openapi.json and src/api/schema.ts from the server's models. `--check` only compares them. */
import { execFileSync } from 'node:child_process';
import { existsSync, readFileSync, writeFileSync } from 'node:fs';
import path from 'node:path';
import { parseArgs } from 'node:util';

import openapiTS, { astToString, COMMENT_HEADER } from 'openapi-typescript';

const ROOT_DIRECTORY = path.resolve(__dirname, '../..');

async function generateFiles(): Promise<Record<string, string>> {
  const document = execFileSync('poetry', ['-C', 'server', 'run', 'python', '-m', 'maksab.print_openapi'], {
    cwd: ROOT_DIRECTORY,
    encoding: 'utf8',
  });
  const types = await openapiTS(document, { defaultNonNullable: false });
  return { 'server/openapi.json': document, 'src/api/schema.ts': COMMENT_HEADER + astToString(types) };
}

async function main(): Promise<void> {
  const { values } = parseArgs({ options: { check: { type: 'boolean' } } });

  for (const [relativePath, content] of Object.entries(await generateFiles())) {
    const filePath = path.join(ROOT_DIRECTORY, relativePath);
    if (!values.check) {
      writeFileSync(filePath, content);
    } else if (!existsSync(filePath) || readFileSync(filePath, 'utf8') !== content) {
      console.error(`${relativePath} is stale. Run "npm run generate".`);
      process.exitCode = 1;
    }
  }
}

void main();
