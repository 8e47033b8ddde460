import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { Pressable, View } from 'react-native';

import { useText } from '@/i18n/LocaleProvider';

import { IconButton } from './Button';
import { Icon } from './Icon';
import { Text } from './Text';

interface HeaderProps {
  title: string;
  /** Buttons at the end of the bar. */
  actions?: ReactNode;
  onBack?: () => void;
}

/** The bar of a pushed screen. */
export function Header({ title, actions, onBack }: HeaderProps) {
  const t = useText('common');
  const navigation = useNavigation();
  return (
    <View className="min-h-14 flex-row items-center gap-1 pe-2 ps-1">
      <IconButton icon="arrow-left" accessibilityLabel={t('back')} onPress={onBack ?? navigation.goBack} />
      <Text role="heading" variant="heading" numberOfLines={1} maxFontSizeMultiplier={1.3} className="flex-1">
        {title}
      </Text>
      {actions}
    </View>
  );
}

interface TabHeaderProps {
  title: string;
  /** A small line above the title. */
  overline?: string;
  /** Turns the title into a picker. */
  onTitlePress?: () => void;
  actions?: ReactNode;
}

/** The large title of a tab. */
export function TabHeader({ title, overline, onTitlePress, actions }: TabHeaderProps) {
  const titleText = (
    <Text role="heading" variant="title" numberOfLines={1} className="shrink">
      {title}
    </Text>
  );
  return (
    <View className="min-h-14 flex-row items-center pe-2 ps-4 pt-1">
      <View className="flex-1">
        {overline !== undefined && (
          <Text variant="caption" color="secondary" numberOfLines={1} className="-mb-1">
            {overline}
          </Text>
        )}
        {onTitlePress ? (
          <Pressable
            role="button"
            onPress={() => onTitlePress()}
            className="min-h-11 flex-row items-center active:opacity-60"
          >
            {titleText}
            <Icon name="menu-down" size={28} />
          </Pressable>
        ) : (
          titleText
        )}
      </View>
      {actions}
    </View>
  );
}
