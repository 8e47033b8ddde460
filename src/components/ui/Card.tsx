import { Children, Fragment, isValidElement, type ReactNode } from 'react';
import { View, type ViewProps } from 'react-native';

import { mergeClasses } from './mergeClasses';
import { Text } from './Text';

export function Card({ className, ...props }: ViewProps) {
  return <View className={mergeClasses('gap-3 rounded-card bg-card p-4', className)} {...props} />;
}

export function Divider({ className }: { className?: string }) {
  return <View className={mergeClasses('h-px bg-border', className)} />;
}

/** A card of rows with a divider between each two. */
export function RowGroup({ children }: { children: ReactNode }) {
  return (
    <View className="overflow-hidden rounded-card bg-card">
      {Children.toArray(children).map((child, index) => (
        <Fragment key={isValidElement(child) ? child.key : index}>
          {index > 0 && <Divider className="mx-4" />}
          {child}
        </Fragment>
      ))}
    </View>
  );
}

interface RowGroupSliceProps {
  isFirst: boolean;
  isLast: boolean;
  children: ReactNode;
}

/** One row's slice of a RowGroup, for virtualized lists, which render each row by itself. */
export function RowGroupSlice({ isFirst, isLast, children }: RowGroupSliceProps) {
  return (
    <View
      className={`overflow-hidden bg-card ${isFirst ? 'rounded-t-card' : ''} ${isLast ? 'rounded-b-card' : ''}`}
    >
      {children}
      {/* Out of the flow, so that a recycled row has the same height in every position. */}
      {!isFirst && <Divider className="absolute end-4 start-4 top-0" />}
    </View>
  );
}

interface SectionLabelProps {
  title: string;
  /** A column caption at the end of the line, such as "Profit per unit, BHD". */
  detail?: string;
  className?: string;
}

export function SectionLabel({ title, detail, className }: SectionLabelProps) {
  return (
    <View className={mergeClasses('flex-row flex-wrap justify-between gap-x-3 pt-1', className)}>
      <Text role="heading" variant="caption" color="secondary" className="shrink">
        {title}
      </Text>
      {detail !== undefined && (
        <Text variant="caption" color="secondary" className="shrink">
          {detail}
        </Text>
      )}
    </View>
  );
}
