import type Big from 'big.js';

import type { Costing, ItemSummary } from '../costing';
import { compareDecimals, type Decimal, ZERO } from '../decimal';
import { calculateMonthlyAmount } from '../fixedCosts';
import { formatDecimal, formatMoney } from '../money';
import { listTrendPoints } from '../months';
import { calculateBreakEven, calculateRadar, rankSuggestions } from '../planning';
import { areSimilarWords, splitWords } from '../scan/nameMatching';
import { compareText } from '../search';
import { toDisplayCost } from '../units';

// In characters of JSON. With the fixed fields they stay below the server's limit of 16,000.
const BUDGETS = {
  items: 7000,
  materials: 2500,
  channels: 1000,
  fixedCosts: 1000,
  months: 1200,
  suggestions: 1500,
};
const MAX_CELLS_PER_ITEM = 8;
const MIN_PREFIXED_WORD_LENGTH = 3;

/** Describes the leading `values` that fit in `budget`, and counts the rest. */
function fitList<Value>(values: readonly Value[], budget: number, describe: (value: Value) => object) {
  const entries: object[] = [];
  let length = 0;
  for (const value of values) {
    const entry = describe(value);
    length += JSON.stringify(entry).length + 1;
    if (length > budget) break;
    entries.push(entry);
  }
  return { entries, omittedCount: values.length - entries.length };
}

/** Returns a stable sort that puts first the values which `questions` name. The first question counts most. */
function createMentionSorter(questions: readonly string[]) {
  const questionWords = questions.map(splitWords);

  function isMentioned(word: string, words: readonly string[]): boolean {
    // Arabic joins "and", "for" and "with" to the next word.
    const allowsPrefix = word.length >= MIN_PREFIXED_WORD_LENGTH;
    return words.some((other) => areSimilarWords(word, other) || (allowsPrefix && other.endsWith(word)));
  }

  function scoreName(name: string): number {
    const nameWords = splitWords(name);
    const scores = questionWords.map(
      (words, index) => nameWords.filter((word) => isMentioned(word, words)).length / (index + 1),
    );
    return Math.max(0, ...scores) / Math.max(1, nameWords.length);
  }

  return <Value>(values: Iterable<Value>, getName: (value: Value) => string): Value[] =>
    Array.from(values, (value) => ({ value, score: scoreName(getName(value)) }))
      .sort((left, right) => right.score - left.score)
      .map(({ value }) => value);
}

/** Losses first, then the largest monthly profit. */
function compareItems(left: ItemSummary, right: ItemSummary): number {
  return (
    Number(right.isLossMaking) - Number(left.isLossMaking) ||
    compareDecimals(right.monthlyProfit, left.monthlyProfit) ||
    compareText(left.item.name, right.item.name)
  );
}

function formatFigure(value: Big | null | undefined): string | undefined {
  return value ? formatDecimal(value, 1) : undefined;
}

/**
 * The business's figures as JSON text for the assistant, rounded as the app displays them.
 * `questions` holds the new question and then the earlier ones, latest first.
 */
export function buildBusinessSummary(costing: Costing, questions: readonly string[], today: string): string {
  const { records } = costing;
  const { business } = records;
  const formatAmount = (amount: Decimal) => formatMoney(amount, business.currency);
  const sortByMention = createMentionSorter(questions);
  const projection = costing.getProjection();
  const breakEven = calculateBreakEven(costing, today.slice(0, 7));
  const priceChanges = new Map(
    calculateRadar(costing, today).entries.map((entry) => [entry.material.id, entry]),
  );
  const getImpact = (materialId: string) => priceChanges.get(materialId)?.monthlyImpact ?? ZERO;

  const items = costing.listItemSummaries().filter(({ item }) => !item.archived);
  const materials = [...records.materials.values()].sort(
    (left, right) =>
      compareDecimals(getImpact(left.id), getImpact(right.id)) || compareText(left.name, right.name),
  );
  const fixedCosts = Array.from(records.fixedCosts.values(), (cost) => ({
    name: cost.name,
    monthlyAmount: calculateMonthlyAmount(cost.amount, cost.period),
  })).sort((left, right) => compareDecimals(right.monthlyAmount, left.monthlyAmount));

  function describeItem({ item, cost, cells, monthlyProfit }: ItemSummary): object {
    const displayCost = toDisplayCost(cost.unitCost, item.yieldUnit);
    return {
      name: item.name,
      cost: `${formatAmount(displayCost.amount)} per ${displayCost.unit}`,
      isCostIncomplete: cost.isIncomplete || undefined,
      monthlyProfit: formatAmount(monthlyProfit),
      channels: cells.slice(0, MAX_CELLS_PER_ITEM).map((cell) => ({
        name: cell.channel.name,
        price: formatAmount(cell.price),
        unitProfit: formatAmount(cell.unitProfit),
        marginPct: formatFigure(cell.marginPct),
        monthlyUnits: formatFigure(cell.expectedUnits),
      })),
      omittedChannelCount: cells.length > MAX_CELLS_PER_ITEM ? cells.length - MAX_CELLS_PER_ITEM : undefined,
    };
  }

  return JSON.stringify({
    today,
    businessType: business.type,
    currency: business.currency,
    vatPct: business.vatRate,
    note: 'Item profits are after VAT, commission and packaging, and before fixed costs.',
    hasExpectedSales: projection.hasExpectedSales,
    projectedNetProfit: formatAmount(projection.projectedNetProfit),
    projectedSalesWithoutVat: formatAmount(projection.netSales),
    projectedItemCosts: formatAmount(projection.itemCosts),
    monthlyFixedCost: formatAmount(projection.monthlyFixedCost),
    lossMakingItemCount: projection.lossItemCount,
    incompleteCostItemCount: projection.incompleteItemCount,
    breakEven:
      breakEven.status === 'reachable'
        ? {
            unitsPerMonth: formatFigure(breakEven.unitsPerMonth),
            unitsPerDay: formatFigure(breakEven.unitsPerDay),
          }
        : 'cannot break even',
    items: fitList(
      sortByMention(items.sort(compareItems), ({ item }) => item.name),
      BUDGETS.items,
      describeItem,
    ),
    materials: fitList(
      sortByMention(materials, (material) => material.name),
      BUDGETS.materials,
      (material) => {
        const change = priceChanges.get(material.id);
        return {
          name: material.name,
          pack: `${material.packSize} ${material.packUnit}`,
          packPrice: material.packPrice && formatAmount(material.packPrice),
          priceChangePctIn90Days: formatFigure(change?.changePct),
          monthlyProfitImpact: change && formatAmount(change.monthlyImpact),
        };
      },
    ),
    channels: fitList(
      sortByMention(costing.channels, (channel) => channel.name),
      BUDGETS.channels,
      ({ name, commissionPct, fixedFee, packagingCost }) => ({
        name,
        commissionPct,
        fixedFee: formatAmount(fixedFee),
        packagingCost: formatAmount(packagingCost),
      }),
    ),
    fixedCosts: fitList(
      sortByMention(fixedCosts, (cost) => cost.name),
      BUDGETS.fixedCosts,
      ({ name, monthlyAmount }) => ({ name, monthlyAmount: formatAmount(monthlyAmount) }),
    ),
    closedMonths: fitList(listTrendPoints(records).reverse(), BUDGETS.months, (month) => ({
      month: month.monthId,
      income: formatAmount(month.incomeTotal),
      purchases: formatAmount(month.purchasesTotal),
      boughtButNotSold: formatAmount(month.materialVariance),
      actualNetProfit: formatAmount(month.actualNetProfit),
    })),
    suggestions: fitList(rankSuggestions(costing, today).active, BUDGETS.suggestions, (suggestion) => ({
      kind: suggestion.kind,
      names: suggestion.targets.map((target) => target.name),
      suggestedPrice: suggestion.suggestedPrice && formatAmount(suggestion.suggestedPrice),
      addedMonthlyProfit: formatAmount(suggestion.addedProfit),
    })),
  });
}
