import type { CropArea } from '@/services/scan';

export const WHOLE_AREA: CropArea = { left: 0, top: 0, right: 1, bottom: 1 };

export const CORNERS = {
  topLeft: ['left', 'top'],
  topRight: ['right', 'top'],
  bottomLeft: ['left', 'bottom'],
  bottomRight: ['right', 'bottom'],
} as const;

export type Corner = keyof typeof CORNERS;

const MIN_SIDE_FRACTION = 0.15;

function clampValue(value: number, minimum: number, maximum: number): number {
  return Math.min(Math.max(value, minimum), maximum);
}

/** Moves a corner by fractions of the photo's size. It stops at the photo's edge and short of the opposite corner. */
export function moveCorner(area: CropArea, corner: Corner, deltaX: number, deltaY: number): CropArea {
  const [xEdge, yEdge] = CORNERS[corner];
  const movedEdges = {
    left: clampValue(area.left + deltaX, 0, area.right - MIN_SIDE_FRACTION),
    right: clampValue(area.right + deltaX, area.left + MIN_SIDE_FRACTION, 1),
    top: clampValue(area.top + deltaY, 0, area.bottom - MIN_SIDE_FRACTION),
    bottom: clampValue(area.bottom + deltaY, area.top + MIN_SIDE_FRACTION, 1),
  };
  return { ...area, [xEdge]: movedEdges[xEdge], [yEdge]: movedEdges[yEdge] };
}

/** The same part of the photo after a quarter turn clockwise. */
export function rotateArea({ left, top, right, bottom }: CropArea): CropArea {
  return { left: 1 - bottom, top: left, right: 1 - top, bottom: right };
}
