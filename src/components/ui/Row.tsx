import type { ReactNode } from 'react';
import { Pressable, Switch, View } from 'react-native';

import { useTheme } from '@/theme/ThemeProvider';

import { useIsLargeText } from './accessibility';
import { playSelectionHaptic } from './haptics';
import { Icon, IconCircle, type IconName } from './Icon';
import { mergeClasses } from './mergeClasses';
import { Text, type TextColor } from './Text';
import type { Tone } from './tones';

const ROW_CLASSES = 'min-h-14 flex-row items-center gap-3 px-4 py-3';

interface RowContentProps {
  title: string;
  titleColor?: TextColor;
  /** Text under the title, or an element such as a Badge. */
  subtitle?: ReactNode;
  icon?: IconName;
  tone?: Tone;
  /** Text at the end of the row, or an element such as a MoneyText. */
  trailing?: ReactNode;
}

function RowContent({ title, titleColor, subtitle, icon, tone, trailing }: RowContentProps) {
  const isLargeText = useIsLargeText();
  return (
    <>
      {icon && !isLargeText && <IconCircle name={icon} tone={tone} />}
      <View className="flex-1">
        <Text weight="semibold" color={titleColor} numberOfLines={3}>
          {title}
        </Text>
        {typeof subtitle === 'string' ? (
          <Text variant="caption" color="secondary">
            {subtitle}
          </Text>
        ) : (
          subtitle
        )}
      </View>
      {trailing !== undefined && (
        <View className="max-w-[50%] items-end">
          {typeof trailing === 'string' ? (
            <Text color="secondary" align="end" numberOfLines={2}>
              {trailing}
            </Text>
          ) : (
            trailing
          )}
        </View>
      )}
    </>
  );
}

interface RowProps extends RowContentProps {
  onPress?: () => void;
  onLongPress?: () => void;
  hasChevron?: boolean;
  className?: string;
}

export function Row({ onPress, onLongPress, hasChevron = false, className, ...content }: RowProps) {
  if (!onPress) {
    return (
      <View className={mergeClasses(ROW_CLASSES, className)}>
        <RowContent {...content} />
      </View>
    );
  }
  return (
    <Pressable
      role="button"
      onPress={() => onPress()}
      onLongPress={onLongPress}
      className={mergeClasses(ROW_CLASSES, 'active:opacity-60', className)}
    >
      <RowContent {...content} />
      {hasChevron && <Icon name="chevron-right" color="secondary" />}
    </Pressable>
  );
}

const CHOICE_ICONS = {
  radio: { selected: 'check-circle', unselected: 'circle-outline' },
  checkbox: { selected: 'checkbox-marked', unselected: 'checkbox-blank-outline' },
} as const;

interface ChoiceRowProps extends RowContentProps {
  role?: 'radio' | 'checkbox';
  isSelected: boolean;
  onPress: () => void;
  className?: string;
}

export function ChoiceRow({ role = 'radio', isSelected, onPress, className, ...content }: ChoiceRowProps) {
  return (
    <Pressable
      role={role}
      aria-checked={isSelected}
      onPress={() => {
        playSelectionHaptic();
        onPress();
      }}
      className={mergeClasses(ROW_CLASSES, 'active:opacity-60', className)}
    >
      <RowContent {...content} />
      <Icon
        name={CHOICE_ICONS[role][isSelected ? 'selected' : 'unselected']}
        color={isSelected ? 'primary' : 'secondary'}
        size={24}
      />
    </Pressable>
  );
}

interface SwitchRowProps extends Omit<RowContentProps, 'trailing'> {
  value: boolean;
  onChange: (value: boolean) => void;
  className?: string;
}

export function SwitchRow({ value, onChange, className, ...content }: SwitchRowProps) {
  const { colors } = useTheme();
  return (
    <View className={mergeClasses(ROW_CLASSES, className)}>
      <Pressable
        accessible={false}
        tabIndex={-1}
        onPress={() => onChange(!value)}
        className="flex-1 flex-row items-center gap-3"
      >
        <RowContent {...content} />
      </Pressable>
      <Switch
        accessibilityLabel={content.title}
        value={value}
        onValueChange={onChange}
        trackColor={{ true: colors.primary, false: colors.secondary }}
        thumbColor={colors['on-hero']}
      />
    </View>
  );
}
