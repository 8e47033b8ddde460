import { Pressable, View } from 'react-native';

import { Icon, type IconName } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { calculateProfitAfterFixedCosts, type Cell, type Projection } from '@/domain/costing';
import { getMoneySign } from '@/domain/money';
import { useFormat } from '@/i18n/FormatProvider';
import { useText } from '@/i18n/LocaleProvider';

export const MATRIX_METRICS = ['profit', 'margin', 'afterFixed'] as const;
export type MatrixMetric = (typeof MATRIX_METRICS)[number];

const APPEARANCES = {
  profit: { className: 'border-transparent bg-profit-tint', color: 'profit' },
  loss: { className: 'border-transparent bg-loss-tint', color: 'loss' },
  neutral: { className: 'border-transparent bg-background', color: 'secondary' },
  incomplete: { className: 'border-dashed border-loss', color: 'loss' },
  unpriced: { className: 'border-dashed border-primary', color: 'primary' },
} as const;

const SIGN_APPEARANCES = { [-1]: 'loss', 0: 'neutral', 1: 'profit' } as const;

interface CellContent {
  appearance: keyof typeof APPEARANCES;
  /** Takes the figure's position. */
  icon?: IconName;
  figure?: string;
  caption: string;
  spokenFigure?: string;
}

interface MatrixCellProps {
  itemName: string;
  channelName: string;
  cell: Cell | null;
  isOffered: boolean;
  projection: Projection;
  metric: MatrixMetric;
  onPress: () => void;
}

export function MatrixCell({
  itemName,
  channelName,
  cell,
  isOffered,
  projection,
  metric,
  onPress,
}: MatrixCellProps) {
  const t = useText('channels');
  const tCommon = useText('common');
  const format = useFormat();

  function describeCell(): CellContent {
    if (!cell) {
      return isOffered
        ? { appearance: 'unpriced', icon: 'plus', caption: t('matrix.setPrice') }
        : { appearance: 'neutral', caption: t('matrix.notSold') };
    }
    const caption = t('matrix.atPrice', { price: format.money(cell.price) });
    if (cell.isIncomplete) {
      return {
        appearance: 'incomplete',
        icon: 'alert-outline',
        caption,
        spokenFigure: t('matrix.incomplete'),
      };
    }
    const profit =
      metric === 'afterFixed' ? calculateProfitAfterFixedCosts(cell, projection) : cell.unitProfit;
    if (profit === null) return { appearance: 'neutral', caption };
    const appearance = SIGN_APPEARANCES[getMoneySign(profit, format.currency)];
    if (metric !== 'margin') {
      return {
        appearance,
        caption,
        figure: format.signedMoney(profit),
        spokenFigure: format.spokenMoney(profit),
      };
    }
    const figure = cell.marginPct ? format.percent(cell.marginPct) : undefined;
    return { appearance, caption, figure, spokenFigure: figure };
  }

  const { appearance, icon, figure = '—', caption, spokenFigure } = describeCell();
  const { className, color } = APPEARANCES[appearance];
  return (
    <View className="flex-1 justify-center">
      <Pressable
        role="button"
        accessibilityLabel={[itemName, channelName, spokenFigure, caption]
          .filter(Boolean)
          .join(tCommon('listSeparator'))}
        onPress={() => onPress()}
        className={`min-h-12 items-center justify-center rounded-control border px-0.5 py-0.5 active:opacity-60 ${className}`}
      >
        {icon ? (
          <Icon name={icon} size={18} color={color} />
        ) : (
          <Text variant="control" weight="semibold" color={color} numberOfLines={1} adjustsFontSizeToFit>
            {figure}
          </Text>
        )}
        <Text variant="compact" color={color} numberOfLines={1} adjustsFontSizeToFit>
          {caption}
        </Text>
      </Pressable>
    </View>
  );
}
