import { useState } from 'react';
import { View } from 'react-native';

import { Badge } from '@/components/ui/Badge';
import { RowGroup } from '@/components/ui/Card';
import { Icon } from '@/components/ui/Icon';
import { Row } from '@/components/ui/Row';
import { Sheet } from '@/components/ui/Sheet';
import { normalizeSearchText } from '@/domain/search';
import { useText } from '@/i18n/LocaleProvider';
import { useRecords } from '@/stores/useRecords';

import { TEMPLATE_KEYS_BY_BUSINESS_TYPE, TEMPLATES, type TemplateKey } from './templates';

interface GuideProps {
  onSelect: (templateKey: TemplateKey) => void;
}

function GuideSheet({ onSelect, onClose }: GuideProps & { onClose: () => void }) {
  const t = useText('fixedCosts');
  const { business, fixedCosts } = useRecords();
  const normalizeLabel = (name: string) => normalizeSearchText(name).replaceAll('’', "'");
  const existingNames = new Set(Array.from(fixedCosts.values(), ({ name }) => normalizeLabel(name)));
  return (
    <Sheet title={t('guide.title')} subtitle={t('guide.subtitle')} onClose={onClose}>
      <View>
        {TEMPLATE_KEYS_BY_BUSINESS_TYPE[business.type].map((key) => {
          const name = t(`templates.${key}.name`);
          const isAdded = existingNames.has(normalizeLabel(name));
          return (
            <Row
              key={key}
              className="px-0 py-2"
              icon={TEMPLATES[key].icon}
              tone={isAdded ? 'secondary' : 'primary'}
              title={name}
              subtitle={t(`templates.${key}.hint`)}
              trailing={
                isAdded ? (
                  <Badge tone="profit" icon="check" label={t('guide.added')} />
                ) : (
                  <Icon name="plus" color="primary" />
                )
              }
              onPress={() => {
                onClose();
                onSelect(key);
              }}
            />
          );
        })}
      </View>
    </Sheet>
  );
}

/** A row that opens the costs which this type of business often forgets. */
export function ForgottenCostsGuide({ onSelect }: GuideProps) {
  const t = useText('fixedCosts');
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <RowGroup>
        <Row
          icon="lightbulb-on-outline"
          tone="warning"
          title={t('guide.title')}
          subtitle={t('guide.hint')}
          hasChevron
          onPress={() => setIsOpen(true)}
        />
      </RowGroup>
      {isOpen && <GuideSheet onSelect={onSelect} onClose={() => setIsOpen(false)} />}
    </>
  );
}
