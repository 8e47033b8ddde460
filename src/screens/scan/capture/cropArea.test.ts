import { moveCorner, rotateArea, WHOLE_AREA } from './cropArea';

it('moves only the two edges of the corner', () => {
  expect(moveCorner(WHOLE_AREA, 'topRight', -0.25, 0.5)).toEqual({
    left: 0,
    top: 0.5,
    right: 0.75,
    bottom: 1,
  });
});

it('stops a corner at the edge of the photo', () => {
  expect(moveCorner(WHOLE_AREA, 'topLeft', -1, -1)).toEqual(WHOLE_AREA);
});

it('stops a corner short of the opposite one', () => {
  expect(moveCorner(WHOLE_AREA, 'bottomRight', -2, -2)).toEqual({
    left: 0,
    top: 0,
    right: 0.15,
    bottom: 0.15,
  });
});

it('turns the top left quarter into the top right one', () => {
  expect(rotateArea({ left: 0, top: 0, right: 0.5, bottom: 0.5 })).toEqual({
    left: 0.5,
    top: 0,
    right: 1,
    bottom: 0.5,
  });
});
