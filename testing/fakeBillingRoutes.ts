import { toEpochMs, toTimestamp } from '@/domain/calendar';
import type { Clock } from '@/services/clock';
import type { FakePurchase } from '@dev/standIns/fakeStore';

import type { FakeSyncServer } from './fakeSyncServer';

/** Accepts the fake store's evidence. A purchase is dated by `clock`, whatever the fake store's own clock said. */
export function addBillingRoutes(server: FakeSyncServer, clock: Clock): void {
  server.routes['GET /billing/entitlement'] = () => ({ status: 200, body: server.entitlement });

  server.routes['POST /billing/verify'] = ({ body }) => {
    const purchase: FakePurchase = JSON.parse(body.token);
    const expiresAt = toTimestamp(
      clock.now() + toEpochMs(purchase.expiresAt) - toEpochMs(purchase.purchasedAt),
    );
    const trialEndsAt = purchase.trialEndsAt === null ? server.entitlement.trialEndsAt : expiresAt;
    server.entitlement = { tier: 'pro', plan: purchase.plan, trialEndsAt, expiresAt };
    return { status: 200, body: server.entitlement };
  };
}
