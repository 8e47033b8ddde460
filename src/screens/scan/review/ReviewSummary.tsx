import { MoneyLine } from '@/components/business/MoneyLine';
import { Banner } from '@/components/ui/Banner';
import type { Decimal } from '@/domain/decimal';
import {
  checkInvoiceTotal,
  getSupplierVatRate,
  getVatAdjustment,
  type InvoiceRepeat,
  type ScanDraft,
} from '@/domain/scan';
import { useFormat } from '@/i18n/FormatProvider';
import { useText } from '@/i18n/LocaleProvider';
import { useBusiness } from '@/stores/useRecords';

export function ImpactLine({ impact }: { impact: Decimal }) {
  const t = useText('scan');
  return <MoneyLine label={t('review.impactTotal')} amount={impact} isSigned isTotal />;
}

export function InvoiceWarnings({ draft, repeat }: { draft: ScanDraft; repeat: InvoiceRepeat | null }) {
  const t = useText('scan');
  const format = useFormat();
  const business = useBusiness();
  const check = checkInvoiceTotal(draft, business);
  return (
    <>
      {repeat && (
        <Banner
          tone="warning"
          icon="content-duplicate"
          title={t('warnings.repeat')}
          message={
            repeat.kind === 'sameInvoice'
              ? t('warnings.sameInvoice', { date: format.date(repeat.savedAt) })
              : t('warnings.samePurchases', { month: format.month(draft.monthId) })
          }
        />
      )}
      {check.status === 'different' && (
        <Banner
          tone="warning"
          title={t('warnings.total')}
          message={t('warnings.totalDetail', {
            linesTotal: format.money(check.linesTotal),
            invoiceTotal: format.money(check.invoiceTotal),
          })}
        />
      )}
      {getVatAdjustment(draft, business) === 'add' && (
        <Banner message={t('warnings.vatAdded', { rate: format.percent(getSupplierVatRate(business)) })} />
      )}
    </>
  );
}
