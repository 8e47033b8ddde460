import { useText } from '@/i18n/LocaleProvider';

import { PointList } from './PointList';

export function AccountBenefits() {
  const t = useText('account');
  return (
    <PointList
      points={[
        { icon: 'shield-check-outline', text: t('benefits.backup') },
        { icon: 'cellphone-link', text: t('benefits.devices') },
        { icon: 'wifi-off', text: t('benefits.offline') },
      ]}
    />
  );
}
