import { useStore } from 'zustand';

import { Badge } from '@/components/ui/Badge';
import { RowGroup, SectionLabel } from '@/components/ui/Card';
import { Icon } from '@/components/ui/Icon';
import { Row } from '@/components/ui/Row';
import { getSubscriptionMilestone } from '@/domain/subscription';
import { FREE_ITEM_LIMIT } from '@/domain/tiers';
import { useFormat } from '@/i18n/FormatProvider';
import { useText } from '@/i18n/LocaleProvider';
import { useAppNavigation } from '@/navigation/useAppNavigation';
import { useStores } from '@/stores/StoresProvider';

import { useExternalPages } from './useExternalPages';

export function SubscriptionSection() {
  const t = useText('billing');
  const format = useFormat();
  const navigation = useAppNavigation();
  const pages = useExternalPages();
  const { tier, entitlement, evaluatedAt } = useStore(useStores().subscription.entitlementStore);
  const milestone = getSubscriptionMilestone(entitlement, evaluatedAt);
  const subtitle = milestone
    ? t(`settings.${milestone.kind}`, { date: format.date(milestone.date) })
    : t('settings.freeLimits', { itemLimit: FREE_ITEM_LIMIT });
  const plan = entitlement?.plan;
  const externalIcon = <Icon name="open-in-new" size={20} color="secondary" />;

  return (
    <>
      <SectionLabel title={t('settings.section')} />
      <RowGroup>
        {tier === 'pro' ? (
          <Row icon="crown" title={plan ? t(`settings.plan.${plan}`) : t('pro')} subtitle={subtitle} />
        ) : (
          <Row
            icon="crown-outline"
            title={t('settings.free')}
            subtitle={subtitle}
            trailing={<Badge tone="primary" label={t('locked.action')} />}
            onPress={() => navigation.navigate('Paywall')}
          />
        )}
        {plan && (
          <Row
            icon="credit-card-outline"
            tone="secondary"
            title={t('settings.manage')}
            subtitle={t('settings.manageHint')}
            trailing={externalIcon}
            onPress={pages.openStoreSubscriptions}
          />
        )}
        <Row
          icon="file-document-outline"
          tone="secondary"
          title={t('links.terms')}
          trailing={externalIcon}
          onPress={pages.openTerms}
        />
        <Row
          icon="shield-lock-outline"
          tone="secondary"
          title={t('links.privacy')}
          trailing={externalIcon}
          onPress={pages.openPrivacyPolicy}
        />
      </RowGroup>
    </>
  );
}
