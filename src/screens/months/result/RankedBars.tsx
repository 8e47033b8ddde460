import { useState, type ComponentProps } from 'react';
import { View } from 'react-native';

import { AmountBar } from '@/components/charts/AmountBar';
import { Button } from '@/components/ui/Button';
import { List } from '@/components/ui/List';
import { Sheet } from '@/components/ui/Sheet';
import { getMaximum, toBig, ZERO } from '@/domain/decimal';
import { useText } from '@/i18n/LocaleProvider';

const PREVIEW_COUNT = 3;

export type RankedBar = Omit<ComponentProps<typeof AmountBar>, 'maxAmount'> & { id: string };

/** The first bars of a ranking, and a sheet called `title` with all of them. */
export function RankedBars({ title, bars }: { title: string; bars: readonly RankedBar[] }) {
  const t = useText('months');
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const maxAmount = bars.reduce((maximum, bar) => getMaximum(maximum, toBig(bar.amount).abs()), ZERO);
  return (
    <>
      {bars.slice(0, PREVIEW_COUNT).map((bar) => (
        <AmountBar key={bar.id} {...bar} maxAmount={maxAmount} />
      ))}
      {bars.length > PREVIEW_COUNT && (
        <Button
          variant="plain"
          className="-my-2"
          label={t('result.seeAll', { total: bars.length })}
          onPress={() => setIsSheetOpen(true)}
        />
      )}
      {isSheetOpen && (
        <Sheet hasList title={title} onClose={() => setIsSheetOpen(false)}>
          <List
            data={bars}
            keyExtractor={(bar) => bar.id}
            renderItem={({ item: bar }) => (
              <View className="pb-4">
                <AmountBar {...bar} maxAmount={maxAmount} />
              </View>
            )}
          />
        </Sheet>
      )}
    </>
  );
}
