import { View } from 'react-native';

import { useSave } from '@/components/business/useSave';
import { Button } from '@/components/ui/Button';
import { List } from '@/components/ui/List';
import { Row } from '@/components/ui/Row';
import { Sheet } from '@/components/ui/Sheet';
import { createRestoreChanges, getSuggestionId, type Suggestion } from '@/domain/planning';
import { useFormat } from '@/i18n/FormatProvider';
import { useText } from '@/i18n/LocaleProvider';

import { describeSuggestion, SUGGESTION_ICONS } from './describeSuggestion';

// Up to this count the sheet is as tall as its rows; past it, it holds a virtualized list.
const MAX_PLAIN_ROW_COUNT = 8;

export function DismissedSheet({ suggestions, onClose }: { suggestions: Suggestion[]; onClose: () => void }) {
  const t = useText('decisions');
  const format = useFormat();
  const save = useSave();
  const isLong = suggestions.length > MAX_PLAIN_ROW_COUNT;

  async function restoreSuggestion(suggestion: Suggestion) {
    const isSaved = await save(createRestoreChanges(suggestion));
    if (isSaved && suggestions.length === 1) onClose();
  }

  function renderRow(suggestion: Suggestion) {
    const { name, summary, title } = describeSuggestion(suggestion, t, format);
    return (
      <Row
        key={getSuggestionId(suggestion)}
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
      hasList={isLong}
    >
      {isLong ? (
        <List data={suggestions} keyExtractor={getSuggestionId} renderItem={({ item }) => renderRow(item)} />
      ) : (
        <View>{suggestions.map(renderRow)}</View>
      )}
    </Sheet>
  );
}
