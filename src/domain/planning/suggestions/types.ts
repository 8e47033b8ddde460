import type Big from 'big.js';

import type { Cell } from '../../costing/cell';
import type { Material, SuggestionDismissal } from '../../records';
import type { Quantity } from '../../units';
import type { RadarEntry } from '../radar';

export type SuggestionKind = SuggestionDismissal['kind'];

interface SuggestionBase {
  /** The records that the suggestion is about, in the order of its id. */
  targets: readonly { id: string; name: string }[];
  /** A month, if the assumption holds. */
  addedProfit: Big;
}

/** Assumes that the cell's expected units stay the same. */
interface PriceRise extends SuggestionBase {
  cell: Cell;
  /** A first step toward `targetPrice`, or equal to it. */
  suggestedPrice: Big;
  targetPrice: Big;
  /** At `suggestedPrice`. */
  newUnitProfit: Big;
}

export interface PriceSuggestion extends PriceRise {
  kind: 'price';
  /** The channel's median margin, or 0. */
  targetMarginPct: Big;
}

export interface DeliveryPriceSuggestion extends PriceRise {
  kind: 'deliveryPrice';
  /** The cell whose profit `targetPrice` matches. */
  referenceCell: Cell;
}

export interface SupplierRiseSuggestion extends SuggestionBase {
  kind: 'supplierRise';
  suggestedPrice: null;
  radarEntry: RadarEntry;
}

/** Assumes that `extraUnits` more are sold at `offerPrice`. */
interface Offer extends SuggestionBase {
  offerPrice: Big;
  offerUnitProfit: Big;
  extraUnits: Big;
}

export interface SlowStockSuggestion extends Offer {
  kind: 'slowStock';
  /** The offer price. */
  suggestedPrice: Big;
  cell: Cell;
  material: Material;
  surplus: Quantity;
  basisMonthId: string;
}

export interface BundleSuggestion extends Offer {
  kind: 'bundle';
  /** The primary price plus the add-on's offer price. */
  suggestedPrice: Big;
  /** The two prices without the offer. */
  regularPrice: Big;
  primaryCell: Cell;
  addOnCell: Cell;
}

export type PriceRiseSuggestion = PriceSuggestion | DeliveryPriceSuggestion;

export type Suggestion =
  PriceRiseSuggestion | SupplierRiseSuggestion | SlowStockSuggestion | BundleSuggestion;
