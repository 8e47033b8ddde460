import type Big from 'big.js';
import type { TFunction } from 'i18next';

import type { IconName } from '@/components/ui/Icon';
import { isZero } from '@/domain/decimal';
import {
  calculatePriceRiseOutcome,
  type BundleSuggestion,
  type PriceRiseSuggestion,
  type SlowStockSuggestion,
  type Suggestion,
  type SuggestionKind,
  type SupplierRiseSuggestion,
} from '@/domain/planning';
import type { Format } from '@/i18n/createFormat';

export const SUGGESTION_ICONS: Record<SuggestionKind, IconName> = {
  price: 'tag-outline',
  deliveryPrice: 'moped-outline',
  supplierRise: 'truck-outline',
  slowStock: 'package-variant',
  bundle: 'gift-outline',
};

export interface SuggestionText {
  /** The name and the proposal, for a row. */
  name: string;
  summary: string;
  /** The action and its reason, for a card. */
  title: string;
  reason: string;
  oldPrice: Big;
  newPrice: Big;
  /** What `addedProfit` rests on. */
  assumption: string;
  /** An offer in words for customers. */
  announcement?: string;
}

type Translate = TFunction<'decisions'>;

function describePriceRise(suggestion: PriceRiseSuggestion, t: Translate, format: Format): SuggestionText {
  const { cell, suggestedPrice, targetPrice } = suggestion;
  const { affordableSalesLossPct, unitProfit } = calculatePriceRiseOutcome(cell, suggestedPrice);
  const values = {
    item: cell.item.name,
    channel: cell.channel.name,
    oldPrice: format.money(cell.price),
    newPrice: format.money(suggestedPrice),
    target: format.money(targetPrice),
    units: format.number(cell.expectedUnits),
    oldProfit: format.signedMoney(cell.unitProfit),
    newProfit: format.signedMoney(unitProfit),
  };
  const stage = suggestedPrice.eq(targetPrice) ? 'reached' : 'step';
  let reason = t('price.coversCost');
  if (suggestion.kind === 'deliveryPrice') {
    reason = t(`deliveryPrice.${stage}`, { ...values, reference: suggestion.referenceCell.channel.name });
  } else if (!isZero(suggestion.targetMarginPct)) {
    reason = t(`price.${stage}`, { ...values, margin: format.percent(suggestion.targetMarginPct, 0) });
  }

  let assumption = t(isZero(cell.expectedUnits) ? 'price.withoutSales' : 'price.endsLoss', values);
  if (affordableSalesLossPct) {
    assumption = t('price.assumption', { ...values, percent: format.percent(affordableSalesLossPct) });
  }
  return {
    name: cell.item.name,
    summary: t('price.summary', values),
    title: t('price.title', values),
    reason,
    oldPrice: cell.price,
    newPrice: suggestedPrice,
    assumption,
  };
}

function describeSupplierRise(
  { radarEntry }: SupplierRiseSuggestion,
  t: Translate,
  format: Format,
): SuggestionText {
  const { material, baselinePrice, currentPrice, requiredQuantity } = radarEntry;
  const values = {
    material: material.name,
    oldPrice: format.money(baselinePrice.amount),
    newPrice: format.money(currentPrice.amount),
    perUnit: t(`perUnit.${currentPrice.unit}`),
    quantity: format.quantity(requiredQuantity.value, requiredQuantity.unit),
  };
  return {
    name: material.name,
    summary: t('supplierRise.summary', values),
    title: t('supplierRise.title', values),
    reason: t('supplierRise.reason', values),
    oldPrice: currentPrice.amount,
    newPrice: baselinePrice.amount,
    assumption: t('supplierRise.assumption', values),
  };
}

function describeSlowStock(suggestion: SlowStockSuggestion, t: Translate, format: Format): SuggestionText {
  const { cell, material, surplus, offerPrice } = suggestion;
  const values = {
    item: cell.item.name,
    channel: cell.channel.name,
    material: material.name,
    quantity: format.quantity(surplus.value, surplus.unit),
    month: format.monthName(suggestion.basisMonthId),
    price: format.moneyWithCurrency(offerPrice),
    regularPrice: format.moneyWithCurrency(cell.price),
    units: format.number(suggestion.extraUnits),
    profit: format.money(suggestion.offerUnitProfit),
  };
  return {
    name: cell.item.name,
    summary: t('slowStock.summary', values),
    title: t('slowStock.title', values),
    reason: t('slowStock.reason', values),
    oldPrice: cell.price,
    newPrice: offerPrice,
    assumption: t('slowStock.assumption', values),
    announcement: t('slowStock.announcement', values),
  };
}

function describeBundle(suggestion: BundleSuggestion, t: Translate, format: Format): SuggestionText {
  const { primaryCell, addOnCell, suggestedPrice, regularPrice } = suggestion;
  const values = {
    item: primaryCell.item.name,
    addOn: addOnCell.item.name,
    channel: primaryCell.channel.name,
    price: format.moneyWithCurrency(suggestedPrice),
    regularPrice: format.moneyWithCurrency(regularPrice),
    units: format.number(suggestion.extraUnits),
    profit: format.money(suggestion.offerUnitProfit),
  };
  return {
    name: t('bundle.name', values),
    summary: t('bundle.summary', values),
    title: t('bundle.title', values),
    reason: t('bundle.reason', values),
    oldPrice: regularPrice,
    newPrice: suggestedPrice,
    assumption: t('bundle.assumption', values),
    announcement: t('bundle.announcement', values),
  };
}

export function describeSuggestion(suggestion: Suggestion, t: Translate, format: Format): SuggestionText {
  switch (suggestion.kind) {
    case 'price':
    case 'deliveryPrice':
      return describePriceRise(suggestion, t, format);
    case 'supplierRise':
      return describeSupplierRise(suggestion, t, format);
    case 'slowStock':
      return describeSlowStock(suggestion, t, format);
    case 'bundle':
      return describeBundle(suggestion, t, format);
  }
}
