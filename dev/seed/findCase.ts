import type { RecordChange } from '@/domain/records';

export function findCase(name: string | null): RecordChange[] {
  return [];
}
