import { buildMaterial } from '@testing/builders';

import { getChangedMaterialFields } from './materialForm';

const flour = buildMaterial();

it('writes a new price together with the pack that it was typed for', () => {
  expect(getChangedMaterialFields(flour, { ...flour, packPrice: '2.2' })).toEqual({
    packSize: '1',
    packUnit: 'kg',
    packPrice: '2.2',
  });
});

it('leaves the pack alone when only the name changes', () => {
  expect(getChangedMaterialFields(flour, { ...flour, name: 'White flour' })).toEqual({ name: 'White flour' });
});
