import {
  buildBakeryCosting,
  buildComponent,
  buildItem,
  buildMaterial,
  buildSubItemComponent,
} from '@testing/builders';

import { listPackUnitChangeEffects, listUsers, listYieldUnitChangeEffects, validateNesting } from '.';

/** In each chain, an item contains the next. */
function buildChains(...chains: string[]) {
  return buildBakeryCosting({
    items: [...new Set(chains.join(''))].map((id) => buildItem({ id })),
    components: chains.flatMap((chain) =>
      [...chain.slice(1)].map((refId, index) => buildSubItemComponent(chain[index], refId)),
    ),
  });
}

function validateRow(costing, itemId: string, refId: string) {
  return validateNesting(costing, buildItem({ id: itemId }), [{ refType: 'item', refId }]);
}

describe('validateNesting', () => {
  it('rejects a cycle with its path', () => {
    expect(validateRow(buildChains('abc'), 'c', 'a')).toEqual({
      code: 'cycle',
      path: [...'cabc'],
      refId: 'a',
    });
  });

  it('rejects an item inside itself', () => {
    expect(validateRow(buildChains('a'), 'a', 'a')).toMatchObject({ code: 'cycle', path: ['a', 'a'] });
  });

  it('allows a fifth level', () => {
    expect(validateRow(buildChains('abcd'), 'new', 'a')).toBeNull();
  });

  it('rejects a sixth level with its path', () => {
    expect(validateRow(buildChains('abcde'), 'n', 'a')).toMatchObject({
      code: 'tooDeep',
      path: [...'nabcde'],
    });
  });

  it('rejects a row that puts a containing item above level 5', () => {
    expect(validateRow(buildChains('abc', 'def'), 'c', 'd')).toMatchObject({
      code: 'tooDeep',
      path: [...'abcdef'],
    });
  });

  it('allows the save that breaks a merged cycle', () => {
    const rows = [{ refType: 'material', refId: 'flour' }];

    expect(validateNesting(buildChains('aba'), buildItem({ id: 'a' }), rows)).toBeNull();
  });

  it('keeps an item in use from becoming a service', () => {
    const draft = buildItem({ id: 'b', kind: 'service' });

    expect(validateNesting(buildChains('ab'), draft, [])).toEqual({ code: 'serviceInUse', userNames: ['a'] });
  });
});

describe('users of a material or item', () => {
  const costing = buildBakeryCosting({
    items: [buildItem(), buildItem({ id: 'toast' })],
    components: [
      buildComponent(),
      buildSubItemComponent('toast', 'bread'),
      buildComponent({ itemId: 'deleted' }),
    ],
  });

  it('lists direct and indirect users, without deleted items', () => {
    expect(listUsers(costing, { refType: 'material', refId: 'flour' })).toMatchObject({
      direct: [{ id: 'bread' }],
      indirect: [{ id: 'toast' }],
    });
  });

  it.each([
    [{ packUnit: 'L' }, [{ item: { id: 'bread' }, willMismatch: true }]],
    [{ packUnit: 'L', gramsPerMl: '1' }, [{ item: { id: 'bread' }, willMismatch: false }]],
    [{ packUnit: 'g' }, []],
  ])('lists the items affected by a pack of %j', (fields, expected) => {
    expect(listPackUnitChangeEffects(costing, 'flour', buildMaterial(fields))).toMatchObject(expected);
  });

  it('lists the items affected by a new yield unit', () => {
    expect(listYieldUnitChangeEffects(costing, 'bread', 'g')).toMatchObject([
      { item: { id: 'toast' }, willMismatch: true },
    ]);
  });
});
