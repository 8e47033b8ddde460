export interface Box {
  x: number;
  y: number;
  width: number;
  height: number;
}

export interface LabelRequest {
  id: string;
  text: string;
  /** The centre of the dot that the label names. */
  x: number;
  y: number;
}

export interface PositionedLabel extends LabelRequest {
  anchor: 'start' | 'center' | 'end';
  box: Box;
}

const LABEL_HEIGHT = 18;
const LABEL_PADDING = 8;
const MAX_LABEL_WIDTH = 116;
// Text cannot be measured before it renders; this slightly exceeds the font's average at 12 points.
const CHARACTER_WIDTH = 6.4;
const DOT_CLEARANCE = 7;

/**
 * Returns a function that maps each of `values` into (0, 1) by rank. Equal steps keep the order of the items,
 * and one best seller cannot crowd the others into a corner.
 */
export function createRankScale(values: readonly number[]): (value: number) => number {
  const sortedValues = [...new Set(values)].sort((left, right) => left - right);
  const ranks = new Map(sortedValues.map((value, index) => [value, index]));
  return (value) => ((ranks.get(value) ?? 0) + 0.5) / sortedValues.length;
}

function hasOverlap(first: Box, second: Box): boolean {
  return (
    first.x < second.x + second.width &&
    second.x < first.x + first.width &&
    first.y < second.y + second.height &&
    second.y < first.y + first.height
  );
}

function isInside(box: Box, bounds: Box): boolean {
  return (
    box.x >= bounds.x &&
    box.y >= bounds.y &&
    box.x + box.width <= bounds.x + bounds.width &&
    box.y + box.height <= bounds.y + bounds.height
  );
}

function getDotBox({ x, y }: LabelRequest): Box {
  const radius = DOT_CLEARANCE - 1;
  return { x: x - radius, y: y - radius, width: 2 * radius, height: 2 * radius };
}

/** After the dot, before it, below it and above it. */
function listCandidates(request: LabelRequest, bounds: Box): PositionedLabel[] {
  const { text, x, y } = request;
  const width = Math.min(text.length * CHARACTER_WIDTH + LABEL_PADDING, MAX_LABEL_WIDTH, bounds.width);
  const size = { width, height: LABEL_HEIGHT };
  const centeredX = Math.min(Math.max(x - width / 2, bounds.x), bounds.x + bounds.width - width);
  const centeredY = y - LABEL_HEIGHT / 2;
  return [
    { ...request, anchor: 'start', box: { ...size, x: x + DOT_CLEARANCE, y: centeredY } },
    { ...request, anchor: 'end', box: { ...size, x: x - DOT_CLEARANCE - width, y: centeredY } },
    { ...request, anchor: 'center', box: { ...size, x: centeredX, y: y + DOT_CLEARANCE } },
    { ...request, anchor: 'center', box: { ...size, x: centeredX, y: y - DOT_CLEARANCE - LABEL_HEIGHT } },
  ];
}

/** Positions labels in the order given. One that would leave `bounds`, or cover a label or a dot, is left out. */
export function positionLabels(requests: readonly LabelRequest[], bounds: Box): PositionedLabel[] {
  const occupiedBoxes = requests.map(getDotBox);
  const labels: PositionedLabel[] = [];
  for (const request of requests) {
    const label = listCandidates(request, bounds).find(
      ({ box }) => isInside(box, bounds) && !occupiedBoxes.some((occupied) => hasOverlap(box, occupied)),
    );
    if (!label) continue;
    labels.push(label);
    occupiedBoxes.push(label.box);
  }
  return labels;
}
