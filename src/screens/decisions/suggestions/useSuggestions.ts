import { useDeferredValue, useMemo } from 'react';

import { useTierGate } from '@/components/business/useTierGate';
import type { Costing } from '@/domain/costing';
import type { RankedSuggestions, Suggestion } from '@/domain/planning';
import { useStores } from '@/stores/StoresProvider';

export const ALL_SUGGESTIONS_REQUEST = { kind: 'feature', feature: 'suggestions' } as const;

interface VisibleSuggestions extends Omit<RankedSuggestions, 'top'> {
  /** The active suggestions that the free tier leaves out of `active`. */
  lockedCount: number;
}

/**
 * The ranking that Home and Decisions share, cut to the tier. It is null in the first render and follows
 * in a later one, so the rest of the screen does not wait for it.
 */
export function useSuggestions(costing: Costing, dayId: string): VisibleSuggestions | null {
  const { getRankedSuggestions } = useStores();
  const hasAllSuggestions = useTierGate().hasAccess(ALL_SUGGESTIONS_REQUEST);
  const deferredCosting = useDeferredValue<Costing | null>(costing, null);
  return useMemo(() => {
    if (!deferredCosting) return null;
    const { active, dismissed, top } = getRankedSuggestions(deferredCosting, dayId);
    // Dismissing the free tier's one suggestion does not reveal the next.
    const isVisible = (suggestion: Suggestion) => hasAllSuggestions || suggestion === top;
    const visible = active.filter(isVisible);
    return {
      active: visible,
      dismissed: dismissed.filter(isVisible),
      lockedCount: active.length - visible.length,
    };
  }, [getRankedSuggestions, deferredCosting, dayId, hasAllSuggestions]);
}
