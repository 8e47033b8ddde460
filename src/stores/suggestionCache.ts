import type { Costing } from '@/domain/costing';
import { rankSuggestions, type RankedSuggestions } from '@/domain/planning';

/** Returns a function that ranks once per `costing` and `dayId`, however many screens show the result. */
export function createSuggestionCache(): (costing: Costing, dayId: string) => RankedSuggestions {
  let latest: { costing: Costing; dayId: string; ranking: RankedSuggestions } | undefined;
  return (costing, dayId) => {
    if (latest?.costing !== costing || latest.dayId !== dayId) {
      latest = { costing, dayId, ranking: rankSuggestions(costing, dayId) };
    }
    return latest.ranking;
  };
}
