import { useMemo, useState } from 'react';

import { getItemIcon } from '@/components/business/itemIcons';
import { RowGroup, SectionLabel } from '@/components/ui/Card';
import { List } from '@/components/ui/List';
import { Row } from '@/components/ui/Row';
import { Sheet } from '@/components/ui/Sheet';
import { listUsers, type Reference } from '@/domain/costing';
import type { Item } from '@/domain/records';
import { useFormat } from '@/i18n/FormatProvider';
import { useText } from '@/i18n/LocaleProvider';
import { useAppNavigation } from '@/navigation/useAppNavigation';
import { useCosting } from '@/stores/useCosting';

const PREVIEW_COUNT = 5;

/** The items that contain a material or another item. Renders nothing when there are none. */
export function UsersGroup({ refType, refId }: Reference) {
  const t = useText('items');
  const tCommon = useText('common');
  const format = useFormat();
  const navigation = useAppNavigation();
  const costing = useCosting();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const { direct, indirect } = useMemo(
    () => listUsers(costing, { refType, refId }),
    [costing, refType, refId],
  );
  const users = [...direct, ...indirect];
  if (users.length === 0) return null;

  function renderUser(item: Item, className?: string) {
    const indirectLabel = indirect.includes(item) ? t('users.indirect') : undefined;
    return (
      <Row
        key={item.id}
        className={className}
        icon={getItemIcon(item, costing.records.business.type)}
        title={item.name}
        subtitle={item.archived ? t('groups.archived') : indirectLabel}
        hasChevron
        onPress={() => {
          setIsSheetOpen(false);
          navigation.push('ItemDetail', { itemId: item.id });
        }}
      />
    );
  }

  return (
    <>
      <SectionLabel title={t('users.title')} />
      <RowGroup>
        {users.slice(0, PREVIEW_COUNT).map((item) => renderUser(item))}
        {users.length > PREVIEW_COUNT && (
          <Row
            title={tCommon('seeAll')}
            titleColor="primary"
            trailing={format.number(users.length)}
            hasChevron
            onPress={() => setIsSheetOpen(true)}
          />
        )}
      </RowGroup>
      {isSheetOpen && (
        <Sheet hasList title={t('users.title')} onClose={() => setIsSheetOpen(false)}>
          <List
            data={users}
            keyExtractor={({ id }) => id}
            renderItem={({ item }) => renderUser(item, 'px-0')}
          />
        </Sheet>
      )}
    </>
  );
}
