export function SubscriptionEffects() {
  return null;
}
