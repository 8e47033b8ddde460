import type { Costing } from '@/domain/costing';

export interface SectionProps {
  costing: Costing;
  /** Today in the business's time zone. */
  dayId: string;
}
