import { RowGroup } from '@/components/ui/Card';
import { EmptyState } from '@/components/ui/EmptyState';
import { Row } from '@/components/ui/Row';
import { useText } from '@/i18n/LocaleProvider';

const STARTERS = [
  { name: 'profit', icon: 'cash-multiple' },
  { name: 'losses', icon: 'trending-down' },
  { name: 'costs', icon: 'radar' },
  { name: 'improve', icon: 'lightbulb-on-outline' },
] as const;

export function StarterQuestions({ onAsk }: { onAsk: (question: string) => void }) {
  const t = useText('assistant');
  return (
    <>
      <EmptyState icon="chat-processing-outline" title={t('empty.title')} message={t('empty.message')} />
      <RowGroup>
        {STARTERS.map(({ name, icon }) => {
          const question = t(`starters.${name}`);
          return <Row key={name} icon={icon} title={question} onPress={() => onAsk(question)} />;
        })}
      </RowGroup>
    </>
  );
}
