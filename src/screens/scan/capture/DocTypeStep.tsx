import { Badge } from '@/components/ui/Badge';
import { RowGroup } from '@/components/ui/Card';
import { EmptyState } from '@/components/ui/EmptyState';
import { Header } from '@/components/ui/Header';
import { Row } from '@/components/ui/Row';
import { Screen } from '@/components/ui/Screen';
import { DOC_TYPES, type DocType } from '@/domain/scan';
import { useText } from '@/i18n/LocaleProvider';
import { useRemainingQuota } from '@/stores/ai/useAi';

import { DOC_TYPE_ICONS } from '../docTypeIcons';

export function DocTypeStep({ onChoose }: { onChoose: (docType: DocType) => void }) {
  const t = useText('scan');
  const remainingCount = useRemainingQuota('scans');
  return (
    <Screen header={<Header title={t('title')} />}>
      <EmptyState icon="line-scan" title={t('start.title')} message={t('start.message')}>
        <Badge tone="primary" label={t('remaining', { count: remainingCount })} className="self-center" />
      </EmptyState>
      <RowGroup>
        {DOC_TYPES.map((docType) => (
          <Row
            key={docType}
            icon={DOC_TYPE_ICONS[docType]}
            title={t(`docTypes.${docType}.name`)}
            subtitle={t(`docTypes.${docType}.purpose`)}
            hasChevron
            onPress={() => onChoose(docType)}
          />
        ))}
      </RowGroup>
    </Screen>
  );
}
