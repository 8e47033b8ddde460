import { Banner } from '@/components/ui/Banner';
import { useText } from '@/i18n/LocaleProvider';
import { useAppNavigation } from '@/navigation/useAppNavigation';

/** `message` says how the incomplete costs distort the figures on the screen. */
export function IncompleteCostBanner({ message }: { message: string }) {
  const t = useText('planning');
  const { navigate } = useAppNavigation();
  return (
    <Banner
      tone="warning"
      message={message}
      action={{
        label: t('missing.costs.action'),
        onPress: () => navigate('FlaggedItems', { flag: 'incomplete' }),
      }}
    />
  );
}
