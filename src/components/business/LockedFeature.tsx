import { View } from 'react-native';

import { Badge } from '@/components/ui/Badge';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { EmptyState } from '@/components/ui/EmptyState';
import { IconCircle } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import type { AccessRequest } from '@/domain/tiers';
import { useText } from '@/i18n/LocaleProvider';
import { useAppNavigation } from '@/navigation/useAppNavigation';

import { useAccessTopic } from './useAccessTopic';

interface LockedFeatureProps {
  request: AccessRequest;
  /** A card among other content, in place of a whole screen. */
  isCompact?: boolean;
}

/** Explains what a locked request would give, and leads to the paywall. */
export function LockedFeature({ request, isCompact = false }: LockedFeatureProps) {
  const t = useText('billing');
  const navigation = useAppNavigation();
  const { icon, title, message } = useAccessTopic(request);
  const action = { label: t('locked.action'), onPress: () => navigation.navigate('Paywall', { request }) };

  if (!isCompact) {
    return (
      <EmptyState icon={icon} title={title} message={message} action={action}>
        <Badge icon="lock-outline" label={t('locked.badge')} className="mt-1 self-center" />
      </EmptyState>
    );
  }
  return (
    <Card>
      <View className="flex-row gap-3">
        <IconCircle name={icon} />
        <View className="flex-1">
          <Text weight="semibold">{title}</Text>
          <Text variant="caption" color="secondary">
            {message}
          </Text>
        </View>
      </View>
      <Button variant="tinted" icon="lock-open-outline" {...action} />
    </Card>
  );
}
