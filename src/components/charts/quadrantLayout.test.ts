import { createRankScale, positionLabels } from './quadrantLayout';

const BOUNDS = { x: 0, y: 0, width: 160, height: 100 };

describe('createRankScale', () => {
  it('spaces values evenly despite an outlier', () => {
    const values = [9000, 1, 3, 2];

    expect(values.map(createRankScale(values))).toEqual([0.875, 0.125, 0.625, 0.375]);
  });

  it('centres values that are all equal', () => {
    expect(createRankScale([5, 5])(5)).toBe(0.5);
  });
});

describe('positionLabels', () => {
  it('puts a label before a dot at the end edge', () => {
    const [label] = positionLabels([{ id: 'latte', text: 'Latte', x: 150, y: 50 }], BOUNDS);

    expect(label.anchor).toBe('end');
  });

  it('does not cover the next dot', () => {
    const dots = [
      { id: 'latte', text: 'Latte', x: 70, y: 50 },
      { id: 'mocha', text: 'Mocha', x: 90, y: 50 },
    ];

    expect(positionLabels(dots, BOUNDS).map((label) => label.anchor)).toEqual(['end', 'start']);
  });

  it('leaves out the later label when only one fits', () => {
    const dots = ['Latte', 'Mocha'].map((text) => ({ id: text, text, x: 8, y: 9 }));

    const labels = positionLabels(dots, { ...BOUNDS, height: 18 });

    expect(labels.map((label) => label.text)).toEqual(['Latte']);
  });
});
