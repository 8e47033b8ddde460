import type { Channel, Component, Item, Material } from '@/domain/records';
import { getBaseUnit } from '@/domain/units';

import type { Random } from './random';

const MAX_LEVEL = 5;
const RECIPE_SHARE = 0.2;

const FLAVOURS =
  'Saffron Cardamom Date Rose Pistachio Lemon Mint Honey Sesame Coconut زعفران هيل تمر ورد فستق'.split(' ');
const MATERIAL_NOUNS =
  'flour milk syrup paste powder butter cream oil sugar rice حليب طحين زيت سكر دبس'.split(' ');
const ITEM_NOUNS = 'latte cake tea cookie pudding tart roll cooler bun wrap كيك شاي لاتيه معمول كنافة'.split(
  ' ',
);

const CHANNEL_TERMS: readonly Omit<Channel, 'id'>[] = (
  [
    ['In-store', 'inStore', '0', 'price', '0', '0', '1'],
    ['Takeaway', 'takeaway', '0', 'price', '0', '0.06', '1'],
    ['Delivery app', 'deliveryApp', '25', 'price', '0.05', '0.12', '1'],
    ['Own delivery', 'ownDelivery', '2.5', 'price', '0.25', '0.12', '1'],
    ['Second app', 'deliveryApp', '18', 'netPrice', '0', '0.12', '1'],
    ['Catering', 'directOrder', '0', 'price', '0', '0.2', '1.25'],
  ] as const
).map(([name, kind, commissionPct, commissionBase, fixedFee, packagingCost, usageFactor]) => ({
  name,
  kind,
  commissionPct,
  commissionBase,
  fixedFee,
  packagingCost,
  usageFactor,
}));

export function generateChannels(random: Random, channelCount: number): Channel[] {
  return CHANNEL_TERMS.slice(0, channelCount).map((terms) => ({ id: random.createUuid(), ...terms }));
}

export function generateMaterials(random: Random, materialCount: number): Material[] {
  return Array.from({ length: materialCount }, (_, index) => {
    const [packUnit, packSizes] = random.pickValue([
      ['kg', ['1', '2', '2.5', '5', '1.8']],
      ['g', ['397', '450', '500', '750', '907']],
      ['L', ['1', '1.5', '2', '3.78']],
      ['ml', ['700', '750', '946']],
      ['piece', ['24', '30', '48', '100']],
    ] as const);
    return {
      id: random.createUuid(),
      name: `${random.pickValue(FLAVOURS)} ${random.pickValue(MATERIAL_NOUNS)} ${index + 1}`,
      packSize: random.pickValue<string>(packSizes),
      packUnit,
      packPrice: random.getBoolean(0.003) ? null : random.getDecimal(0.4, 6, 3),
      gramsPerMl: null,
      gramsPerPiece: null,
    };
  });
}

function generateItem(random: Random, index: number, isRecipe: boolean): Item {
  return {
    id: random.createUuid(),
    name: `${random.pickValue(FLAVOURS)} ${random.pickValue(ITEM_NOUNS)} ${index + 1}`,
    kind: isRecipe ? 'recipe' : 'product',
    batchYield: isRecipe
      ? String(random.getInteger(30, 60) * 10)
      : random.pickValue(['1', '1', '1', '2', '3']),
    yieldUnit: isRecipe ? 'g' : 'piece',
    wastePct: random.pickValue(['0', '0', '3', '5', '12.5']),
    commissionPerJob: '0',
    jobCommissionPct: '0',
    basePrice: isRecipe ? null : (random.getInteger(24, 90) / 20).toFixed(3),
    archived: false,
    iconName: null,
  };
}

/** A fifth of the items are recipes, spread over levels 1 to 4. Each item has 4 to 8 rows. */
export function generateItems(
  random: Random,
  itemCount: number,
  materials: readonly Material[],
): { items: Item[]; components: Component[] } {
  const recipeCount = Math.floor(itemCount * RECIPE_SHARE);
  const recipesByLevel: Item[][] = Array.from({ length: MAX_LEVEL }, () => []);
  const components: Component[] = [];

  const items = Array.from({ length: itemCount }, (_, index) => {
    const isRecipe = index < recipeCount;
    const level = isRecipe
      ? 1 + Math.floor((index * (MAX_LEVEL - 1)) / recipeCount)
      : random.getInteger(1, MAX_LEVEL);
    const item = generateItem(random, index, isRecipe);
    const subRecipes = recipesByLevel[level - 1] ?? [];
    const rowCount = random.getInteger(4, 8);
    for (let sortIndex = 0; sortIndex < rowCount; sortIndex += 1) {
      const isSubRecipe = subRecipes.length > 0 && (sortIndex === 0 || random.getBoolean(0.1));
      const target = isSubRecipe ? random.pickValue(subRecipes) : random.pickValue(materials);
      const unit = 'packUnit' in target ? getBaseUnit(target.packUnit) : target.yieldUnit;
      const quantity = String(unit === 'piece' ? random.getInteger(1, 2) : random.getInteger(5, 120));
      const refType = isSubRecipe ? 'item' : 'material';
      components.push({
        id: random.createUuid(),
        itemId: item.id,
        refType,
        refId: target.id,
        quantity,
        unit,
        sortIndex,
      });
    }
    if (isRecipe) recipesByLevel[level]?.push(item);
    return item;
  });
  return { items, components };
}
