export function addBillingRoutes(_server: unknown, _clock: unknown): void {}
