import type Big from 'big.js';

import { divide, isZero, multiply, sumBy } from '../decimal';
import { type Channel, type Currency, getCellId, type Item } from '../records';
import { compareText } from '../search';
import type { ChannelTerms } from './channelTerms';
import {
  calculateMarginPct,
  calculateNetPrice,
  calculateUnitProfit,
  createProfitFormula,
  isLossAmount,
  type JobTerms,
  type ProfitFormula,
} from './profitFormula';
import type { ItemCost } from './recipeCost';

export type UnitsSource = 'basisMonth' | 'estimate' | 'none';

export interface CellInputs {
  cost: ItemCost;
  channel: Channel;
  terms: ChannelTerms;
  currency: Currency;
  price: Big;
  priceSource: 'channel' | 'base';
  expectedUnits: Big;
  unitsSource: UnitsSource;
}

export function getJobTerms(item: JobTerms & Pick<Item, 'kind'>): JobTerms | null {
  return item.kind === 'service' ? item : null;
}

/** An item in a channel, at its price. */
export class Cell {
  readonly id: string;
  readonly item: Item;
  readonly channel: Channel;
  readonly cost: ItemCost;
  readonly formula: ProfitFormula;
  readonly price: Big;
  readonly priceSource: CellInputs['priceSource'];
  readonly expectedUnits: Big;
  readonly unitsSource: UnitsSource;
  readonly unitProfit: Big;
  /** `unitProfit` × `expectedUnits` */
  readonly monthlyProfit: Big;
  readonly isLoss: boolean;
  /** When true, the profit is an upper bound. */
  readonly isIncomplete: boolean;
  private readonly inputs: CellInputs;
  private cachedMarginPct: Big | null | undefined = undefined;

  constructor(inputs: CellInputs) {
    const { cost, channel, terms, currency } = inputs;
    this.inputs = inputs;
    this.id = getCellId(cost.item.id, channel.id);
    this.item = cost.item;
    this.channel = channel;
    this.cost = cost;
    this.formula = createProfitFormula(cost.materialCost, getJobTerms(cost.item), terms, currency);
    this.price = inputs.price;
    this.priceSource = inputs.priceSource;
    this.expectedUnits = inputs.expectedUnits;
    this.unitsSource = inputs.unitsSource;
    this.unitProfit = calculateUnitProfit(this.formula, this.price);
    this.monthlyProfit = multiply(this.unitProfit, this.expectedUnits);
    this.isLoss = isLossAmount(this.unitProfit, currency);
    this.isIncomplete = cost.isIncomplete;
  }

  get netPrice(): Big {
    return calculateNetPrice(this.formula.terms, this.price);
  }

  /** Null at a price of 0. It needs a division, so it is calculated on first use. */
  get marginPct(): Big | null {
    if (this.cachedMarginPct === undefined) {
      this.cachedMarginPct = calculateMarginPct(this.formula.terms, this.unitProfit, this.price);
    }
    return this.cachedMarginPct;
  }

  hasInputs(inputs: CellInputs): boolean {
    return (Object.keys(inputs) as (keyof CellInputs)[]).every((key) => inputs[key] === this.inputs[key]);
  }
}

/** By item name, then channel name. The id settles equal names, so that all devices agree. */
export function compareCellNames(left: Cell, right: Cell): number {
  return (
    compareText(left.item.name, right.item.name) ||
    compareText(left.channel.name, right.channel.name) ||
    compareText(left.id, right.id)
  );
}

/** Weighted by expected units, or the plain mean when none are expected; null for no cells. */
export function calculateAverage(cells: readonly Cell[], getValue: (cell: Cell) => Big): Big | null {
  if (cells.length === 0) return null;
  const totalUnits = sumBy(cells, (cell) => cell.expectedUnits);
  if (isZero(totalUnits)) return divide(sumBy(cells, getValue), String(cells.length));
  return divide(
    sumBy(cells, (cell) => multiply(getValue(cell), cell.expectedUnits)),
    totalUnits,
  );
}

export function calculateAverageProfit(cells: readonly Cell[]): Big | null {
  return calculateAverage(cells, (cell) => cell.unitProfit);
}
