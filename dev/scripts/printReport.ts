import { readFileSync } from 'node:fs';
import path from 'node:path';

import { parseBusinessFile } from '@dev/report/businessFileSchema';
import { buildReport } from '@dev/report/buildReport';

function printReport(filePath: string | undefined): void {
  if (!filePath) throw new Error('Usage: npm run --silent report -- FILE');
  // npm runs scripts in the package's root; INIT_CWD is where the command was typed.
  const text = readFileSync(path.resolve(process.env.INIT_CWD ?? '.', filePath), 'utf8');
  console.log(JSON.stringify(buildReport(parseBusinessFile(JSON.parse(text))), null, 2));
}

try {
  printReport(process.argv[2]);
} catch (error) {
  console.error(error instanceof Error ? error.message : error);
  process.exitCode = 1;
}
