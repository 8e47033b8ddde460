import { BUSINESS_TYPE_ICONS } from '@/components/business/BusinessChoices';
import { RowGroup } from '@/components/ui/Card';
import { Header } from '@/components/ui/Header';
import { Row } from '@/components/ui/Row';
import { Screen } from '@/components/ui/Screen';
import { isZero, toBig } from '@/domain/decimal';
import { useFormat } from '@/i18n/FormatProvider';
import { useText } from '@/i18n/LocaleProvider';
import type { ScreenProps } from '@/navigation/routes';
import { AccountSection } from '@/screens/account/AccountSection';
import { AiConsentSection } from '@/screens/ai/AiConsentSection';
import { SubscriptionSection } from '@/screens/billing/SubscriptionSection';
import { useBusiness } from '@/stores/useRecords';

import { AppearanceSection } from './AppearanceSection';

export function SettingsScreen({ navigation }: ScreenProps<'Settings'>) {
  const t = useText('shell');
  const format = useFormat();
  const business = useBusiness();
  const summaryKey = isZero(toBig(business.vatRate)) ? 'businessSummaryWithoutVat' : 'businessSummary';
  return (
    <Screen header={<Header title={t('settings.title')} />}>
      <RowGroup>
        <Row
          icon={BUSINESS_TYPE_ICONS[business.type]}
          title={business.name}
          subtitle={t(`settings.${summaryKey}`, {
            country: t(`countries.${business.country}`),
            currency: format.currencyLabel,
            rate: format.percent(business.vatRate, 2),
          })}
          hasChevron
          onPress={() => navigation.navigate('BusinessEditor')}
        />
      </RowGroup>
      <AccountSection />
      <SubscriptionSection />
      <AppearanceSection />
      <AiConsentSection />
    </Screen>
  );
}
