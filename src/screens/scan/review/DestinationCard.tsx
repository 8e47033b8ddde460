import { useState } from 'react';

import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { Chips } from '@/components/ui/Chips';
import { Field } from '@/components/ui/Field';
import { Row } from '@/components/ui/Row';
import { Text } from '@/components/ui/Text';
import { getDayStart } from '@/domain/calendar';
import { isMonthClosed, isVatRegistered, needsVatAnswer, type ScanDraft } from '@/domain/scan';
import { useFormat } from '@/i18n/FormatProvider';
import { useText } from '@/i18n/LocaleProvider';
import { MonthPickerSheet } from '@/screens/months/MonthPickerSheet';
import { useCosting } from '@/stores/useCosting';

import { DOC_TYPE_ICONS } from '../docTypeIcons';

interface DestinationProps {
  draft: ScanDraft;
  onChange: (fields: Partial<ScanDraft>) => void;
}

/** What the document is, and where its rows go: the month, the channel and the VAT basis. */
export function DestinationCard({ draft, onChange }: DestinationProps) {
  const t = useText('scan');
  const format = useFormat();
  const { records, channels } = useCosting();
  const [isMonthSheetOpen, setIsMonthSheetOpen] = useState(false);
  const { docType, invoice, monthId, pricesIncludeVat } = draft;
  const vatStatus = isVatRegistered(records.business) ? 'registered' : 'unregistered';
  const invoiceDate = invoice?.date && format.date(getDayStart(invoice.date, records.business.country));
  const details = [invoice?.number, invoiceDate].flatMap((text) => (text ? format.isolate(text) : []));

  return (
    <Card className="gap-2 py-3">
      <Row
        icon={DOC_TYPE_ICONS[docType]}
        title={invoice?.supplierName || t(`docTypes.${docType}.name`)}
        subtitle={details.length > 0 ? format.details(details) : undefined}
        trailing={
          docType === 'menu' ? undefined : (
            <Button
              variant="tinted"
              icon="calendar-month-outline"
              label={format.month(monthId, 'short')}
              accessibilityLabel={t('destination.changeMonth', { month: format.month(monthId) })}
              onPress={() => setIsMonthSheetOpen(true)}
              className="min-h-11 max-w-full gap-1 px-2"
            />
          )
        }
        className="min-h-11 p-0"
      />
      {docType !== 'menu' && isMonthClosed(records, monthId) && (
        <Text variant="caption" color="warning">
          {t(`destination.closedMonth.${docType}`, { month: format.month(monthId) })}
        </Text>
      )}
      {docType !== 'invoice' && (
        <Field label={t('destination.channel')}>
          <Chips
            accessibilityLabel={t('destination.channel')}
            options={channels.map(({ id, name }) => ({ value: id, label: name }))}
            value={draft.channelId}
            onChange={(channelId) => onChange({ channelId })}
          />
        </Field>
      )}
      {needsVatAnswer(draft, records.business) && (
        <Field
          label={t(`destination.${vatStatus}.question`)}
          hint={vatStatus === 'registered' && pricesIncludeVat ? t('destination.vatRemoved') : undefined}
        >
          <Chips
            accessibilityLabel={t(`destination.${vatStatus}.question`)}
            options={[
              { value: 'false', label: t(`destination.${vatStatus}.excluded`) },
              { value: 'true', label: t(`destination.${vatStatus}.included`) },
            ]}
            value={pricesIncludeVat === null ? null : String(pricesIncludeVat)}
            onChange={(value) => onChange({ pricesIncludeVat: value === 'true' })}
          />
        </Field>
      )}
      {isMonthSheetOpen && (
        <MonthPickerSheet
          selectedMonthId={monthId}
          onSelect={(selectedId) => onChange({ monthId: selectedId })}
          onClose={() => setIsMonthSheetOpen(false)}
        />
      )}
    </Card>
  );
}
