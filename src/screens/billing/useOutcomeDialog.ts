import { useCallback } from 'react';

import { useDialog } from '@/components/ui/Dialog';
import { useText } from '@/i18n/LocaleProvider';
import type { PurchaseOutcome } from '@/stores/subscriptionStores';

/** Returns a function that explains a purchase or restore that did not bring the paid tier. */
export function useOutcomeDialog(): (outcome: PurchaseOutcome) => void {
  const t = useText('billing');
  const tCommon = useText('common');
  const { choose } = useDialog();

  return useCallback(
    (outcome) => {
      // A cancellation is the owner's own choice, and the other two show as a state of the app.
      if (outcome === 'cancelled' || outcome === 'subscribed' || outcome === 'interrupted') return;
      void choose({
        title: t(`outcomes.${outcome}.title`),
        message: t(`outcomes.${outcome}.message`),
        icon: outcome === 'pending' ? 'timer-sand' : 'store-alert-outline',
        tone: outcome === 'pending' ? 'primary' : 'warning',
        cancelLabel: tCommon('ok'),
        actions: [],
      });
    },
    [t, tCommon, choose],
  );
}
