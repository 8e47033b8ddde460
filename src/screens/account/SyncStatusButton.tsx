import { View } from 'react-native';

import { IconButton } from '@/components/ui/Button';
import { useText } from '@/i18n/LocaleProvider';
import { useAppNavigation } from '@/navigation/useAppNavigation';

import { useSyncSummary } from './useSyncSummary';

export function SyncStatusButton() {
  const t = useText('account');
  const navigation = useAppNavigation();
  const { icon, tone, title, issueCount } = useSyncSummary();
  const status = issueCount > 0 ? t('toReview', { count: issueCount }) : title;
  return (
    <View>
      <IconButton
        icon={icon}
        color={tone}
        accessibilityLabel={t('statusButton', { status })}
        onPress={() => navigation.navigate('SyncStatus')}
      />
      {issueCount > 0 && (
        <View className="pointer-events-none absolute end-1.5 top-2 h-3 w-3 rounded-full border-2 border-background bg-loss" />
      )}
    </View>
  );
}
