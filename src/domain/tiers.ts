export type PaidFeature =
  | 'breakEven'
  | 'simulation'
  | 'suggestions'
  | 'quadrants'
  | 'radar'
  | 'buyingList'
  | 'trend'
  | 'scan'
  | 'assistant';

export type AccessRequest =
  | { kind: 'addItems'; count: number }
  | { kind: 'addChannels'; count: number }
  | { kind: 'month'; monthId: string }
  | { kind: 'feature'; feature: PaidFeature };
