import { addDays, addMonths, getDaysInMonth, getMonthId } from './calendar';

describe('calendar', () => {
  it('is in February at 00:30 on 1 February in Riyadh', () => {
    expect(getMonthId('2027-01-31T21:30:00Z', 'SA')).toBe('2027-02');
  });

  it('starts a month an hour earlier in Muscat than in Manama', () => {
    const instant = '2027-01-31T20:30:00Z';

    expect([getMonthId(instant, 'OM'), getMonthId(instant, 'BH')]).toEqual(['2027-02', '2027-01']);
  });

  it.each([
    ['2027-02', 28],
    ['2028-02', 29],
    ['2027-12', 31],
  ])('gives %s %i days', (monthId, expected) => {
    expect(getDaysInMonth(monthId)).toBe(expected);
  });

  it('adds months across a year', () => {
    expect(addMonths('2027-01', -13)).toBe('2025-12');
  });

  it('adds days across months', () => {
    expect(addDays('2027-01-10', -90)).toBe('2026-10-12');
  });
});
