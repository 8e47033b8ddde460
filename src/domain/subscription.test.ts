import {
  calculateYearlySavingPct,
  type Entitlement,
  findActiveTrial,
  getSubscriptionMilestone,
} from './subscription';

const TRIAL_END = '2027-01-17T09:00:00.000Z';
const PERIOD_END = '2027-02-17T09:00:00.000Z';
const TRIAL: Entitlement = { tier: 'pro', plan: 'monthly', trialEndsAt: TRIAL_END, expiresAt: TRIAL_END };

describe('findActiveTrial', () => {
  it('places the reminder 24 hours before the end', () => {
    expect(findActiveTrial(TRIAL, Date.parse('2027-01-10T09:00:00Z'))?.reminderAt).toBe(
      Date.parse('2027-01-16T09:00:00Z'),
    );
  });

  it('has no reminder once under 24 hours remain', () => {
    expect(findActiveTrial(TRIAL, Date.parse('2027-01-16T09:00:01Z'))).toEqual({
      endsAt: TRIAL_END,
      reminderAt: null,
    });
  });

  it('ignores a trial that was revoked before its end', () => {
    expect(
      findActiveTrial({ ...TRIAL, tier: 'free', plan: null }, Date.parse('2027-01-11T09:00:00Z')),
    ).toBeNull();
  });
});

it.each<[string, Partial<Entitlement>, string, string]>([
  ['trialEnds', {}, '2027-01-10', TRIAL_END],
  ['renews', { expiresAt: PERIOD_END }, '2027-01-20', PERIOD_END],
  ['grantEnds', { plan: null, expiresAt: PERIOD_END }, '2027-01-20', PERIOD_END],
  ['awaitingRenewal', {}, '2027-01-18', TRIAL_END],
  ['ended', { tier: 'free', plan: null }, '2027-01-18', TRIAL_END],
])('reports the milestone %s', (kind, fields, now, date) => {
  expect(getSubscriptionMilestone({ ...TRIAL, ...fields }, Date.parse(now))).toEqual({ kind, date });
});

it.each([
  ['9.99', '79.99', '33'],
  ['3', '24.1', '33'],
  ['10', '120', undefined],
  ['10', '130', undefined],
])('at %s a month and %s a year, the saving is %s', (monthlyPrice, yearlyPrice, expected) => {
  const savingPct = calculateYearlySavingPct([
    { id: 'monthly', price: monthlyPrice },
    { id: 'yearly', price: yearlyPrice },
  ]);

  expect(savingPct?.toString()).toBe(expected);
});
