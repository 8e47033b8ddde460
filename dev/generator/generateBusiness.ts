import { addDays, addMonths } from '@/domain/calendar';
import { createCosting } from '@/domain/costing';
import { toBig, toStoredDecimal } from '@/domain/decimal';
import { FIXED_COST_PERIODS } from '@/domain/fixedCosts';
import { getPackQuantity } from '@/domain/materials';
import { createPurchaseLinePayload } from '@/domain/months';
import { calculateBuyingList } from '@/domain/planning';
import {
  BUSINESS_ID,
  getCellId,
  getChannelIncomeId,
  getSaleLineId,
  type Material,
  type PriceHistory,
} from '@/domain/records';
import { getBaseUnit } from '@/domain/units';
import { type BusinessFile, loadCase } from '@dev/cases/loadCase';

import { generateChannels, generateItems, generateMaterials } from './generateCatalog';
import { createRandom, type Random } from './random';

export interface BusinessSize {
  itemCount: number;
  materialCount: number;
  /** At most 6. */
  channelCount: number;
  closedMonthCount: number;
}

export const USUAL_SIZE: BusinessSize = {
  itemCount: 100,
  materialCount: 150,
  channelCount: 4,
  closedMonthCount: 12,
};
export const LARGE_SIZE: BusinessSize = {
  itemCount: 1000,
  materialCount: 1500,
  channelCount: 6,
  closedMonthCount: 36,
};

function generatePriceHistory(
  random: Random,
  materials: readonly Material[],
  asOfDate: string,
): PriceHistory[] {
  return materials.flatMap((material) => {
    if (material.packPrice === null || !random.getBoolean(0.3)) return [];
    const packQuantity = toStoredDecimal(getPackQuantity(material));
    return {
      id: random.createUuid(),
      materialId: material.id,
      oldPrice: toBig(material.packPrice)
        .times(random.getDecimal(0.75, 1.1, 2))
        .toFixed(3),
      newPrice: material.packPrice,
      oldPackQuantity: packQuantity,
      newPackQuantity: packQuantity,
      baseUnit: getBaseUnit(material.packUnit),
      changedAt: `${addDays(asOfDate, -random.getInteger(1, 180))}T09:00:00.000Z`,
    };
  });
}

/** Every cell sells near its estimate each month, and about one purchase in twenty is far too large. */
function generateMonths(random: Random, file: BusinessFile, monthCount: number): Partial<BusinessFile> {
  const costing = createCosting(loadCase(file));
  const buyingLines = calculateBuyingList(costing).lines;
  const monthIds = Array.from({ length: monthCount }, (_, index) =>
    addMonths(file.asOfDate.slice(0, 7), -1 - index),
  );
  const sales = monthIds.flatMap((monthId) =>
    costing.channels.map((channel) => {
      const cells = costing.listCells().filter((cell) => cell.channel === channel);
      let income = 0;
      const saleLines = cells.map(({ item, price, expectedUnits }) => {
        const units = Math.round((expectedUnits.toNumber() * random.getInteger(80, 120)) / 100);
        income += units * price.toNumber();
        const id = getSaleLineId(monthId, item.id, channel.id);
        return { id, monthId, itemId: item.id, channelId: channel.id, units: String(units) };
      });
      const id = getChannelIncomeId(monthId, channel.id);
      return { saleLines, income: { id, monthId, channelId: channel.id, amount: income.toFixed(3) } };
    }),
  );
  return {
    monthRecords: monthIds.map((id) => ({ id, month: id, status: 'closed', isExcludedFromBasis: false })),
    saleLines: sales.flatMap(({ saleLines }) => saleLines),
    channelIncomes: sales.map(({ income }) => income),
    purchaseLines: monthIds.flatMap((monthId) =>
      buyingLines.map(({ material, packCount }) => {
        const packs = packCount.times(random.getBoolean(0.05) ? 3 : 1);
        const amount = packs.times(material.packPrice ?? 1);
        return {
          id: random.createUuid(),
          ...createPurchaseLinePayload(monthId, { material, packs, amount }),
        };
      }),
    ),
  };
}

/** An invented café in Bahrain. The same arguments give the same business. */
export function generateBusiness(size: BusinessSize, seed: number, asOfDate = '2027-01-10'): BusinessFile {
  const random = createRandom(seed);
  const channels = generateChannels(random, size.channelCount);
  const materials = generateMaterials(random, size.materialCount);
  const { items, components } = generateItems(random, size.itemCount, materials);
  const cells = items.flatMap(({ id: itemId, basePrice }) =>
    basePrice === null
      ? []
      : channels.map(({ id: channelId }) => ({
          key: { id: getCellId(itemId, channelId), itemId, channelId },
          basePrice,
        })),
  );

  const file: BusinessFile = {
    asOfDate,
    simulationPct: '20',
    business: {
      id: BUSINESS_ID,
      name: `Café of ${size.itemCount} items`,
      type: 'food',
      country: 'BH',
      currency: 'BHD',
      vatRate: '10',
      vatIncludedInPrice: true,
      language: 'en',
    },
    materials,
    priceHistory: generatePriceHistory(random, materials, asOfDate),
    items,
    components,
    channels,
    channelPrices: cells
      .filter(() => random.getBoolean(0.3))
      .map(({ key, basePrice }) => ({
        ...key,
        price: toBig(basePrice)
          .plus(random.pickValue(['0.1', '0.25', '0.5']))
          .toFixed(3),
        isOffered: true,
      })),
    salesEstimates: cells.map(({ key }) => ({ ...key, unitCount: String(random.getInteger(1, 12) ** 2) })),
    fixedCosts: FIXED_COST_PERIODS.map((period, index) => ({
      id: random.createUuid(),
      name: `Fixed cost ${index + 1}`,
      amount: String(size.itemCount * random.getInteger(60, 120)),
      period,
    })),
  };
  return { ...file, ...generateMonths(random, file, size.closedMonthCount) };
}
