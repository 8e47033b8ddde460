import { toTimestamp, type Instant } from '../calendar';
import { AI_CONSENT_ID, type RecordChange } from '../records';

export const WITHDRAW_CONSENT: RecordChange = {
  action: 'put',
  type: 'aiConsent',
  id: AI_CONSENT_ID,
  payload: { granted: false, grantedAt: null, providerName: null },
};

export function createConsentChange(providerName: string, now: Instant): RecordChange {
  const payload = { granted: true, grantedAt: toTimestamp(now), providerName };
  return { action: 'put', type: 'aiConsent', id: AI_CONSENT_ID, payload };
}
