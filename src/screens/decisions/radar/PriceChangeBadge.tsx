import type Big from 'big.js';

import { Badge } from '@/components/ui/Badge';
import { getSign } from '@/domain/decimal';
import { useFormat } from '@/i18n/FormatProvider';
import { useText } from '@/i18n/LocaleProvider';

/** A null `changePct` is a rise from a price of 0. */
export function PriceChangeBadge({ changePct, className }: { changePct: Big | null; className?: string }) {
  const t = useText('decisions');
  const format = useFormat();
  if (!changePct) return <Badge label={t('radar.wasFree')} tone="loss" className={className} />;
  const isRise = getSign(changePct) > 0;
  return (
    <Badge
      label={t(isRise ? 'radar.up' : 'radar.down', { percent: format.percent(changePct.abs()) })}
      tone={isRise ? 'loss' : 'profit'}
      className={className}
    />
  );
}
