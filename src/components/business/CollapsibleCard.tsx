import { useState, type ReactNode } from 'react';
import { Pressable, View } from 'react-native';

import { Icon, IconCircle, type IconName } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';

interface CollapsibleCardProps {
  icon: IconName;
  title: string;
  /** Shown while the card is collapsed. */
  summary: string;
  /** Expands the card whenever it turns true, as when a field inside has an error. */
  isNeeded: boolean;
  children: ReactNode;
}

/** Keeps rarely used fields out of the way until they are needed. */
export function CollapsibleCard({ icon, title, summary, isNeeded, children }: CollapsibleCardProps) {
  const [isExpanded, setIsExpanded] = useState(isNeeded);
  const [wasNeeded, setWasNeeded] = useState(isNeeded);
  if (isNeeded !== wasNeeded) {
    setWasNeeded(isNeeded);
    if (isNeeded) setIsExpanded(true);
  }

  return (
    <View className="rounded-card bg-card">
      <Pressable
        role="button"
        aria-expanded={isExpanded}
        onPress={() => setIsExpanded(!isExpanded)}
        className="min-h-14 flex-row items-center gap-3 px-4 py-3 active:opacity-60"
      >
        <IconCircle name={icon} />
        <View className="flex-1">
          <Text weight="semibold">{title}</Text>
          {!isExpanded && (
            <Text variant="caption" color="secondary">
              {summary}
            </Text>
          )}
        </View>
        <Icon name={isExpanded ? 'chevron-up' : 'chevron-down'} color="secondary" />
      </Pressable>
      {isExpanded && <View className="gap-3 px-4 pb-4">{children}</View>}
    </View>
  );
}
