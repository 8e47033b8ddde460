import { filterByQuery } from './search';

const NAMES = ['أرز', 'قَهْوة', 'حلـــوى', 'Crème Brûlée', 'Cup 12 oz'];

describe('filterByQuery', () => {
  it.each([
    ['ارز', ['أرز']],
    ['قهوه', ['قَهْوة']],
    ['حلوي', ['حلـــوى']],
    ['BRULEE creme', ['Crème Brûlée']],
    ['١٢', ['Cup 12 oz']],
    ['.*', []],
    ['  ', NAMES],
  ])('finds by %j', (query, expected) => {
    expect(filterByQuery(NAMES, query, (name) => name)).toEqual(expected);
  });
});
