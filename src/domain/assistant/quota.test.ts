import { getRemainingQuota } from './quota';

const usage = { date: '2027-01-10', questions: 3, scans: 10 };

it('subtracts the count of its own kind', () => {
  expect(getRemainingQuota(usage, 'questions', '2027-01-10')).toBe(7);
});

it('is whole again the next day', () => {
  expect(getRemainingQuota(usage, 'scans', '2027-01-11')).toBe(10);
});
