import { useSave } from '@/components/business/useSave';
import { Button } from '@/components/ui/Button';
import { List } from '@/components/ui/List';
import { Row } from '@/components/ui/Row';
import { Sheet } from '@/components/ui/Sheet';
import { createRestoreChanges, getSuggestionId, type Suggestion } from '@/domain/planning';
import { useFormat } from '@/i18n/FormatProvider';
import { useText } from '@/i18n/LocaleProvider';

import { describeSuggestion, SUGGESTION_ICONS } from './describeSuggestion';

export function DismissedSheet({ suggestions, onClose }: { suggestions: Suggestion[]; onClose: () => void }) {
  const t = useText('decisions');
  const format = useFormat();
  const save = useSave();

  async function restoreSuggestion(suggestion: Suggestion) {
    const isSaved = await save(createRestoreChanges(suggestion));
    if (isSaved && suggestions.length === 1) onClose();
  }

  function renderRow(suggestion: Suggestion) {
    const { name, summary, title } = describeSuggestion(suggestion, t, format);
    return (
      <Row
        icon={SUGGESTION_ICONS[suggestion.kind]}
        tone="secondary"
        title={name}
        subtitle={summary}
        className="px-0"
        trailing={
          <Button
            variant="plain"
            label={t('suggestions.restore')}
            accessibilityLabel={t('suggestions.actionLabel', { action: t('suggestions.restore'), title })}
            onPress={() => void restoreSuggestion(suggestion)}
          />
        }
      />
    );
  }

  return (
    <Sheet
      title={t('suggestions.dismissedTitle')}
      subtitle={t('suggestions.dismissedHint')}
      onClose={onClose}
      hasList
    >
      <List data={suggestions} keyExtractor={getSuggestionId} renderItem={({ item }) => renderRow(item)} />
    </Sheet>
  );
}
