import { useMemo, type ReactElement, type ReactNode } from 'react';
import { View } from 'react-native';

import { RowGroupSlice, SectionLabel } from '@/components/ui/Card';
import { List } from '@/components/ui/List';

export interface ListGroup<Value> {
  title: string;
  /** A column caption. */
  detail?: string;
  /** Drawn in place of the title and the detail. */
  heading?: ReactElement;
  values: readonly Value[];
}

type Entry<Value> =
  | { type: 'label'; key: string; group: ListGroup<Value>; isFirst: boolean }
  | { type: 'row'; key: string; value: Value; isFirst: boolean; isLast: boolean };

interface GroupedListProps<Value> {
  groups: readonly ListGroup<Value>[];
  getKey: (value: Value) => string;
  renderRow: (value: Value) => ReactNode;
  header?: ReactElement | null;
  footer?: ReactElement | null;
  emptyState?: ReactElement | null;
}

/** A virtualized list of labelled cards. Empty groups are left out. */
export function GroupedList<Value>(props: GroupedListProps<Value>) {
  const { groups, getKey, renderRow, header, footer, emptyState } = props;
  const entries = useMemo(
    () =>
      groups
        .filter((group) => group.values.length > 0)
        .flatMap((group, groupIndex): Entry<Value>[] => [
          { type: 'label', key: `label:${group.title}`, group, isFirst: groupIndex === 0 },
          ...group.values.map((value, index) => ({
            type: 'row' as const,
            key: getKey(value),
            value,
            isFirst: index === 0,
            isLast: index === group.values.length - 1,
          })),
        ]),
    [groups, getKey],
  );

  return (
    <List
      data={entries}
      keyExtractor={(entry) => entry.key}
      getItemType={(entry) => entry.type}
      keyboardDismissMode="on-drag"
      ListHeaderComponent={header}
      ListFooterComponent={footer}
      ListEmptyComponent={emptyState}
      renderItem={({ item: entry }) =>
        entry.type === 'label' ? (
          <View className={entry.isFirst ? 'pb-2 pt-0' : 'pb-2 pt-4'}>
            {entry.group.heading ?? (
              <SectionLabel title={entry.group.title} detail={entry.group.detail} className="pt-0" />
            )}
          </View>
        ) : (
          <RowGroupSlice isFirst={entry.isFirst} isLast={entry.isLast}>
            {renderRow(entry.value)}
          </RowGroupSlice>
        )
      }
    />
  );
}
