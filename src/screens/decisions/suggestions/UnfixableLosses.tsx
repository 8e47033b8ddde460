import { Banner } from '@/components/ui/Banner';
import { groupBy } from '@/domain/collections';
import type { UnfixableLoss } from '@/domain/planning';
import { useFormat } from '@/i18n/FormatProvider';
import { useText } from '@/i18n/LocaleProvider';
import { useAppNavigation } from '@/navigation/useAppNavigation';

/** One banner for each channel and commission that rules out a profit. */
export function UnfixableLosses({ losses }: { losses: UnfixableLoss[] }) {
  const t = useText('decisions');
  const format = useFormat();
  const { navigate } = useAppNavigation();
  const groups = groupBy(
    losses,
    ({ cell, commissionPct }) => `${cell.channel.id}:${commissionPct.toFixed()}`,
  );
  return [...groups].map(([key, group]) => {
    const [firstLoss] = group;
    if (!firstLoss) return null;
    const { channel } = firstLoss.cell;
    return (
      <Banner
        key={key}
        tone="loss"
        title={t('unfixable.title', { channel: channel.name })}
        message={t('unfixable.message', {
          names: format.names(group.map(({ cell }) => cell.item.name)),
          percent: format.percent(firstLoss.commissionPct),
        })}
        action={{
          label: t('unfixable.action'),
          onPress: () => navigate('ChannelEditor', { channelId: channel.id }),
        }}
      />
    );
  });
}
