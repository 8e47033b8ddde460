import type { ComponentProps, ReactNode } from 'react';
import { View } from 'react-native';

import { Text } from '@/components/ui/Text';

import { MoneyFigure } from './MoneyText';

interface HeadlineFigureProps extends Omit<ComponentProps<typeof MoneyFigure>, 'className'> {
  label: string;
  /** A badge or a note under the figure. */
  children?: ReactNode;
}

/** The centred figure at the top of a screen. */
export function HeadlineFigure({ label, children, ...figureProps }: HeadlineFigureProps) {
  return (
    <View className="items-center">
      <Text variant="caption" color="secondary" align="center">
        {label}
      </Text>
      <MoneyFigure className="justify-center" {...figureProps} />
      {children}
    </View>
  );
}
