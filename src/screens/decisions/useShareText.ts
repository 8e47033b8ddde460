import { showToast } from '@/components/ui/Toast';
import { useText } from '@/i18n/LocaleProvider';
import { useServices } from '@/stores/StoresProvider';

/** Returns a function that opens the system share sheet, and tells the owner if it could not. */
export function useShareText(): (text: string) => void {
  const t = useText('decisions');
  const services = useServices();
  return (text) => void services.shareText(text).catch(() => showToast({ message: t('shareFailed') }));
}
