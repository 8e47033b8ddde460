import type { IconName } from '@/components/ui/Icon';
import type { Tone } from '@/components/ui/tones';
import type { Quadrant } from '@/domain/planning';

export const QUADRANT_STYLES: Record<Quadrant, { tone: Tone; icon: IconName }> = {
  keep: { tone: 'profit', icon: 'star-outline' },
  promote: { tone: 'primary', icon: 'bullhorn-outline' },
  reprice: { tone: 'warning', icon: 'tag-outline' },
  rethink: { tone: 'loss', icon: 'head-question-outline' },
};
