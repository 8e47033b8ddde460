import { SwitchRow } from '@/components/ui/Row';
import { useText } from '@/i18n/LocaleProvider';

interface ExclusionSwitchProps {
  value: boolean;
  onChange: (isExcluded: boolean) => void;
}

/** Keeps a partial or unusual month from becoming the basis of the projection. */
export function ExclusionSwitch(props: ExclusionSwitchProps) {
  const t = useText('months');
  return (
    <SwitchRow
      title={t('exclusion.title')}
      subtitle={t(props.value ? 'exclusion.on' : 'exclusion.off')}
      {...props}
    />
  );
}
