import { SegmentedControl, type OptionGroupProps } from '@/components/ui/SegmentedControl';
import type { PackUnit } from '@/domain/records';
import { PACK_UNITS } from '@/domain/units';
import { useText } from '@/i18n/LocaleProvider';

interface UnitControlProps extends Omit<OptionGroupProps<PackUnit>, 'options'> {
  units?: readonly PackUnit[];
}

export function UnitControl({ units = PACK_UNITS, ...props }: UnitControlProps) {
  const t = useText('common');
  return (
    <SegmentedControl options={units.map((value) => ({ value, label: t(`units.${value}`) }))} {...props} />
  );
}
