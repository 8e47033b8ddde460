export function CostingScreen() {
  return null;
}
