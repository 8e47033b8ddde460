import { View } from 'react-native';

import { Banner } from '@/components/ui/Banner';
import { Button } from '@/components/ui/Button';
import { Card, Divider } from '@/components/ui/Card';
import { useDialog } from '@/components/ui/Dialog';
import { Icon, type IconName } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { useFormat } from '@/i18n/FormatProvider';
import { useText } from '@/i18n/LocaleProvider';
import type { BindingChoice, BothHaveData, BoundToOtherAccount, DataSummary } from '@/sync/binding';

import { StepIntro } from './StepIntro';

interface ChoiceProps<Conflict> {
  conflict: Conflict;
  isBusy: boolean;
  onChoose: (choice: BindingChoice) => void;
}

function SummaryCard({ icon, label, summary }: { icon: IconName; label: string; summary: DataSummary }) {
  const t = useText('account');
  const tCommon = useText('common');
  const format = useFormat();
  const counts = [
    { name: tCommon('terms.items'), count: summary.itemCount },
    { name: tCommon('terms.materials'), count: summary.materialCount },
    { name: t('choice.months'), count: summary.monthCount },
  ];
  return (
    <Card className="min-w-32 flex-1 gap-1 p-3">
      <View className="flex-row items-center gap-1.5">
        <Icon name={icon} size={18} color="primary" />
        <Text variant="caption" weight="semibold" color="primary" className="shrink">
          {label}
        </Text>
      </View>
      <Text weight="semibold" numberOfLines={2} className="grow">
        {summary.businessName}
      </Text>
      <Divider className="my-1" />
      {counts.map(({ name, count }) => (
        <View key={name} accessible className="flex-row flex-wrap items-center justify-between gap-x-2">
          <Text variant="caption" color="secondary" className="shrink">
            {name}
          </Text>
          <Text weight="semibold">{format.number(count)}</Text>
        </View>
      ))}
    </Card>
  );
}

export function BothHaveDataStep({ conflict, isBusy, onChoose }: ChoiceProps<BothHaveData>) {
  const t = useText('account');
  const tCommon = useText('common');
  const format = useFormat();
  const { confirm } = useDialog();
  const { phone, cloud, canCombine, droppedMonthIds } = conflict;
  const droppedMonths = format.names(
    droppedMonthIds.map((monthId) => format.month(monthId)),
    Infinity,
  );
  const [phoneCurrency, cloudCurrency] = [phone, cloud].map(
    ({ currency }) => currency && tCommon(`currencyNames.${currency}`),
  );

  async function confirmCloudCopy() {
    const isConfirmed = await confirm({
      title: t('choice.confirmTitle'),
      message: t('choice.confirmMessage', { name: phone.businessName }),
      confirmLabel: t('choice.confirm'),
      icon: 'cellphone-remove',
      tone: 'loss',
      isDestructive: true,
    });
    if (isConfirmed) onChoose('erasePhone');
  }

  return (
    <>
      <StepIntro icon="call-merge" title={t('choice.title')} message={t('choice.message')} />
      <View className="flex-row flex-wrap gap-3">
        <SummaryCard icon="cellphone" label={t('choice.phone')} summary={phone} />
        <SummaryCard icon="cloud-outline" label={t('choice.cloud')} summary={cloud} />
      </View>
      {canCombine ? (
        <Card>
          <Text color="secondary">{t('choice.combineDetail')}</Text>
          {droppedMonthIds.length > 0 && (
            <Banner tone="warning" message={t('choice.droppedMonths', { months: droppedMonths })} />
          )}
          <Button label={t('choice.combine')} onPress={() => onChoose('combine')} isDisabled={isBusy} />
        </Card>
      ) : (
        <Banner tone="warning" message={t('choice.currencyMismatch', { phoneCurrency, cloudCurrency })} />
      )}
      <Card>
        <Text color="secondary">{t('choice.useCloudDetail')}</Text>
        <Button
          variant="tinted"
          label={t('choice.useCloud')}
          onPress={() => void confirmCloudCopy()}
          isDisabled={isBusy}
        />
      </Card>
    </>
  );
}

export function OtherAccountStep({ conflict, isBusy, onChoose }: ChoiceProps<BoundToOtherAccount>) {
  const t = useText('account');
  const { otherEmail: email, unsentCount: count } = conflict;
  return (
    <>
      <StepIntro
        icon="account-switch-outline"
        tone="warning"
        title={t('otherAccount.title')}
        message={t('otherAccount.message', { email })}
      />
      {count > 0 ? (
        <Banner tone="loss" title={t('unsent', { count })} message={t('otherAccount.unsent', { email })} />
      ) : (
        <Banner tone="profit" message={t('otherAccount.allSent', { email })} />
      )}
      <Button
        variant="danger"
        label={t('otherAccount.erase')}
        onPress={() => onChoose('erasePhone')}
        isLoading={isBusy}
      />
    </>
  );
}
