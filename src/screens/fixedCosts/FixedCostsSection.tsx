export function FixedCostsSection() {
  return null;
}
