import Big from 'big.js';

import { compareDecimals, type Decimal, divide, multiply, ONE, toBig, toNullableBig } from './decimal';
import type { BaseUnit, Material, PackUnit } from './records';

const THOUSAND = new Big(1000);
const THOUSANDTH = new Big('0.001');

export const PACK_UNITS: readonly PackUnit[] = ['g', 'kg', 'ml', 'L', 'piece'];
export const BASE_UNITS: readonly BaseUnit[] = ['g', 'ml', 'piece'];

const BASE_UNIT_BY_PACK_UNIT: Record<PackUnit, BaseUnit> = {
  g: 'g',
  kg: 'g',
  ml: 'ml',
  L: 'ml',
  piece: 'piece',
};
const DISPLAY_UNIT_BY_BASE_UNIT: Record<BaseUnit, PackUnit> = { g: 'kg', ml: 'L', piece: 'piece' };

export interface Quantity {
  value: Big;
  unit: PackUnit;
}

/** An amount of money per kg, L or piece. */
export interface DisplayCost {
  amount: Big;
  unit: PackUnit;
}

type ConversionFactors = Pick<Material, 'packUnit' | 'gramsPerMl' | 'gramsPerPiece'>;

export function getBaseUnit(unit: PackUnit): BaseUnit {
  return BASE_UNIT_BY_PACK_UNIT[unit];
}

/** The units of the same family: g and kg, ml and L, or piece. */
export function listFamilyUnits(unit: PackUnit): PackUnit[] {
  return PACK_UNITS.filter((candidate) => getBaseUnit(candidate) === getBaseUnit(unit));
}

/** 1.5 kg → 1500 */
export function toBaseQuantity(quantity: Decimal, unit: PackUnit): Big {
  return unit === getBaseUnit(unit) ? toBig(quantity) : toBig(quantity).times(THOUSAND);
}

/** 1500 → 1.5 when `unit` is kg. */
export function fromBaseQuantity(baseQuantity: Decimal, unit: PackUnit): Big {
  return unit === getBaseUnit(unit) ? toBig(baseQuantity) : toBig(baseQuantity).times(THOUSANDTH);
}

/** Uses kg and L from 1,000 g or ml. */
export function toDisplayQuantity(baseQuantity: Decimal, baseUnit: BaseUnit): Quantity {
  const isLarge = compareDecimals(toBig(baseQuantity).abs(), THOUSAND) >= 0;
  const unit = isLarge ? DISPLAY_UNIT_BY_BASE_UNIT[baseUnit] : baseUnit;
  return { value: fromBaseQuantity(baseQuantity, unit), unit };
}

export function toDisplayCost(costPerBaseUnit: Big, baseUnit: BaseUnit): DisplayCost {
  const unit = DISPLAY_UNIT_BY_BASE_UNIT[baseUnit];
  return { amount: costPerBaseUnit.times(toBaseQuantity(ONE, unit)), unit };
}

function getGramsPerUnit(material: ConversionFactors, unit: BaseUnit): Big | null {
  if (unit === 'g') return ONE;
  return toNullableBig(unit === 'ml' ? material.gramsPerMl : material.gramsPerPiece);
}

/** The quantity in the base unit of the material's pack; null when a conversion factor is missing. */
export function convertToPackBaseUnit(
  quantity: Big,
  unit: BaseUnit,
  material: ConversionFactors,
): Big | null {
  const packBaseUnit = getBaseUnit(material.packUnit);
  if (unit === packBaseUnit) return quantity;
  const sourceGrams = getGramsPerUnit(material, unit);
  const targetGrams = getGramsPerUnit(material, packBaseUnit);
  return sourceGrams && targetGrams ? divide(multiply(quantity, sourceGrams), targetGrams) : null;
}
