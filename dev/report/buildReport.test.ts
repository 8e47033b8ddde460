import { readFileSync } from 'node:fs';
import path from 'node:path';

import { CASE_NAMES, CASES } from '@dev/cases';

import { buildReport } from './buildReport';
import { parseBusinessFile } from './businessFileSchema';

describe.each(CASE_NAMES)('the report of %s', (name) => {
  const expected = JSON.parse(readFileSync(path.join(__dirname, `../cases/${name}.report.json`), 'utf8'));

  it.each(['costing', 'planning'])('equals the expected %s section', (section) => {
    expect(buildReport(parseBusinessFile(CASES[name]))[section]).toEqual(expected[section]);
  });
});

describe('parseBusinessFile', () => {
  it('names the field that is out of range', () => {
    const file = { ...CASES.cafe, materials: [{ ...CASES.cafe.materials[0], packSize: '0' }] };

    expect(() => parseBusinessFile(file)).toThrow('materials[0].packSize');
  });
});
