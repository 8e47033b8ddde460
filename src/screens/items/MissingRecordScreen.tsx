import { EmptyState } from '@/components/ui/EmptyState';
import { Header } from '@/components/ui/Header';
import { Screen } from '@/components/ui/Screen';
import { useText } from '@/i18n/LocaleProvider';
import { useAppNavigation } from '@/navigation/useAppNavigation';

/** Stands in for the screen of an item or material that has been deleted. */
export function MissingRecordScreen({ title }: { title: string }) {
  const t = useText('items');
  const navigation = useAppNavigation();
  return (
    <Screen header={<Header title={title} />}>
      <EmptyState
        icon="trash-can-outline"
        tone="warning"
        title={t('missing.title')}
        message={t('missing.message')}
        action={{ label: t('missing.action'), onPress: navigation.goBack }}
      />
    </Screen>
  );
}
