import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';

import { RowGroupSlice } from '@/components/ui/Card';
import { List } from '@/components/ui/List';

export interface ListGroup<Row> {
  key: string;
  heading: ReactElement;
  rows: readonly Row[];
}

type Entry<Row> =
  { type: 'heading'; group: ListGroup<Row> } | { type: 'row'; row: Row; isFirst: boolean; isLast: boolean };

interface GroupedListProps<Row> {
  /** A group without rows is left out. */
  groups: readonly ListGroup<Row>[];
  /** Unique across the groups. */
  getRowKey: (row: Row) => string;
  renderRow: (row: Row) => ReactNode;
  header?: ReactNode;
  footer?: ReactNode;
}

function listEntries<Row>(group: ListGroup<Row>): Entry<Row>[] {
  const rowEntries = group.rows.map((row, index): Entry<Row> => ({
    type: 'row',
    row,
    isFirst: index === 0,
    isLast: index === group.rows.length - 1,
  }));
  return rowEntries.length === 0 ? [] : [{ type: 'heading', group }, ...rowEntries];
}

/** A virtualized list that draws each group as a heading over a card of rows. */
export function GroupedList<Row>({ groups, getRowKey, renderRow, header, footer }: GroupedListProps<Row>) {
  return (
    <List
      data={groups.flatMap(listEntries)}
      keyExtractor={(entry) => (entry.type === 'row' ? getRowKey(entry.row) : `heading:${entry.group.key}`)}
      getItemType={(entry) => entry.type}
      renderItem={({ item: entry }) =>
        entry.type === 'row' ? (
          <RowGroupSlice isFirst={entry.isFirst} isLast={entry.isLast}>
            {renderRow(entry.row)}
          </RowGroupSlice>
        ) : (
          <View className="pb-2 pt-3">{entry.group.heading}</View>
        )
      }
      ListHeaderComponent={<View className="gap-3">{header}</View>}
      ListFooterComponent={<View className="gap-3 pt-3">{footer}</View>}
    />
  );
}
