import Big from 'big.js';

import type { BusinessFile } from '../cases';

const NAME_SUFFIX = ' with saffron and rose water, family size بالزعفران وماء الورد';
const AMOUNT_FACTOR = 100_000;
const AMOUNT_FIELD = /^(packPrice|oldPrice|newPrice|basePrice|price|fixedFee|packagingCost|amount)$/;

/** The same business with very long names and amounts, to check that layouts hold them. */
export function stretchBusiness(file: BusinessFile): BusinessFile {
  return JSON.parse(JSON.stringify(file), (field, value: unknown) => {
    if (typeof value !== 'string') return value;
    if (field === 'name') return value + NAME_SUFFIX;
    return AMOUNT_FIELD.test(field) ? new Big(value).times(AMOUNT_FACTOR).toFixed() : value;
  }) as BusinessFile;
}
