export function MonthsScreen() {
  return null;
}
