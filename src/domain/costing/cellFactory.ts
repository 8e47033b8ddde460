import type Big from 'big.js';

import { createDecimalCache } from '../decimal';

import { type BasisMonth, findBasisMonth, indexSnapshotUnits } from '../months/basisMonth';
import { type BusinessRecords, type Channel, getCellId } from '../records';
import { Cell, type CellInputs } from './cell';
import { calculateChannelTerms, type ChannelTerms, sortChannels } from './channelTerms';
import { ItemSummary } from './itemSummary';
import type { ItemCost } from './recipeCost';

/** Holds what all cells share: the channels' terms and the basis month's units. */
export class CellFactory {
  readonly channels: readonly Channel[];
  readonly basisMonth: BasisMonth | null;
  /** False when a change since the previous factory may affect the cells of every item. */
  readonly hasSameSharedInputs: boolean;
  private readonly records: BusinessRecords;
  private readonly termsByChannel: ReadonlyMap<Channel, ChannelTerms>;
  /** Shared by successive factories, so that an unchanged price or unit count is the same object. */
  private readonly getDecimal: (text: string) => Big;
  private readonly findBasisUnits: (itemId: string, channelId: string) => string | null;

  constructor(records: BusinessRecords, previous?: CellFactory) {
    const { business } = records;
    const previousBusiness = previous?.records.business;
    const hasSameBusinessTerms =
      previousBusiness?.vatRate === business.vatRate &&
      previousBusiness.vatIncludedInPrice === business.vatIncludedInPrice &&
      previousBusiness.currency === business.currency;
    const hasSameChannels = previous?.records.channels === records.channels;

    this.records = records;
    this.getDecimal = previous?.getDecimal ?? createDecimalCache();
    this.channels = previous && hasSameChannels ? previous.channels : sortChannels(records.channels.values());
    const reusableTerms = hasSameBusinessTerms ? previous?.termsByChannel : undefined;
    this.termsByChannel = new Map(
      this.channels.map((channel) => [
        channel,
        reusableTerms?.get(channel) ?? calculateChannelTerms(channel, business),
      ]),
    );

    this.basisMonth = findBasisMonth(records.months);
    const hasSameBasis = previous?.basisMonth?.snapshot === this.basisMonth?.snapshot;
    this.findBasisUnits =
      previous && hasSameBasis ? previous.findBasisUnits : indexSnapshotUnits(this.basisMonth?.snapshot);
    this.hasSameSharedInputs = hasSameBusinessTerms && hasSameChannels && hasSameBasis;
  }

  /** Reuses `previous`, or those of its cells, whose inputs are unchanged. */
  summarizeItem(cost: ItemCost, previous: ItemSummary | undefined): ItemSummary {
    const reusable = previous?.cost === cost ? previous : undefined;
    const cells: Cell[] = [];
    this.termsByChannel.forEach((terms, channel) => {
      const inputs = this.findCellInputs(cost, channel, terms);
      if (!inputs) return;
      const previousCell = reusable?.findCell(channel.id);
      cells.push(previousCell?.hasInputs(inputs) ? previousCell : new Cell(inputs));
    });
    const isUnchanged =
      reusable?.cells.length === cells.length && cells.every((cell, index) => cell === reusable.cells[index]);
    return isUnchanged ? reusable : new ItemSummary(cost, cells);
  }

  private findCellInputs(cost: ItemCost, channel: Channel, terms: ChannelTerms): CellInputs | null {
    const { item } = cost;
    const cellId = getCellId(item.id, channel.id);
    const channelPrice = this.records.channelPrices.get(cellId);
    const price = channelPrice?.price ?? item.basePrice;
    if (item.archived || channelPrice?.isOffered === false || price === null) return null;

    const basisUnits = this.findBasisUnits(item.id, channel.id);
    const expectedUnits = basisUnits ?? this.records.salesEstimates.get(cellId)?.unitCount ?? null;
    const estimateSource = expectedUnits === null ? 'none' : 'estimate';
    return {
      cost,
      channel,
      terms,
      currency: this.records.business.currency,
      price: this.getDecimal(price),
      priceSource: channelPrice?.price ? 'channel' : 'base',
      expectedUnits: this.getDecimal(expectedUnits ?? '0'),
      unitsSource: basisUnits === null ? estimateSource : 'basisMonth',
    };
  }
}
