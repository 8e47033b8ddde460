export function TopSuggestions() {
  return null;
}
