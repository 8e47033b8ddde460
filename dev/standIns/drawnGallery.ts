import type { Photo } from '@/services/scan';

const WIDTH = 900;
const HEIGHT = 1000;
const PAPER_MARGIN = 50;
const TEXT_MARGIN = 100;
const LINE_HEIGHT = 56;

interface SampleDocument {
  title: string;
  subtitle: string;
  /** The x of each column's right edge, after the name column. */
  columnEdges: number[];
  header: string[];
  lines: string[][];
  totals: string[][];
}

// These are the documents that the dev server's provider "reads".
const DOCUMENTS: Record<string, SampleDocument> = {
  invoice: {
    title: 'Gulf Food Supplies',
    subtitle: 'Tax invoice INV-2041',
    columnEdges: [520, 660, 800],
    header: ['Item', 'Qty', 'Price', 'Total'],
    lines: [
      ['ESPRESSO BEANS 1 kg', '4', '10.250', '41.000'],
      ['Fresh Milk 2 L', '24', '1.200', '28.800'],
      ['Sugar 10 kg', '1', '3.600', '3.600'],
      ['Halloumi cheese 850 g', '3', '4.900', '14.700'],
      ['Cardamom 250 g', '2', '3.950', '7.900'],
      ['Vanilla syrup 750 ml', '2', '2.500', '5.000'],
    ],
    totals: [
      ['Subtotal', '', '', '101.000'],
      ['VAT 10%', '', '', '10.100'],
      ['Total BHD', '', '', '111.100'],
    ],
  },
  menu: {
    title: 'Dallah Café',
    subtitle: 'Menu',
    columnEdges: [800],
    header: ['', 'BHD'],
    lines: [
      ['Spanish Latte', '2.000'],
      ['Flat White', '١٫٧٥٠'],
      ['Karak Tea', '0.400'],
      ['Cheesecake', '2.600'],
      ['Iced americano', '1.500'],
    ],
    totals: [],
  },
  salesReport: {
    title: 'Dallah Café',
    subtitle: 'Sales by item',
    columnEdges: [800],
    header: ['Item', 'Sold'],
    lines: [
      ['SPANISH LATTE', '412'],
      ['FLAT WHITE', '268'],
      ['KARAK TEA', '1530'],
      ['HALOUMI SANDWICH', '96'],
    ],
    totals: [['Total', '2306']],
  },
};

function drawDocument(context: CanvasRenderingContext2D, sample: SampleDocument): void {
  let y = 125;

  function drawLine([name = '', ...values]: string[], font: string): void {
    context.font = `${font} sans-serif`;
    context.textAlign = 'left';
    context.fillText(name, TEXT_MARGIN, y);
    context.textAlign = 'right';
    values.forEach((value, index) => context.fillText(value, sample.columnEdges[index] ?? 0, y));
    y += LINE_HEIGHT;
  }

  function drawRule(): void {
    context.fillRect(TEXT_MARGIN, y - 38, WIDTH - 2 * TEXT_MARGIN, 2);
    y += 8;
  }

  context.fillStyle = '#FBF8F1';
  context.fillRect(PAPER_MARGIN, PAPER_MARGIN, WIDTH - 2 * PAPER_MARGIN, HEIGHT - 2 * PAPER_MARGIN);
  context.fillStyle = '#26303B';
  drawLine([sample.title], 'bold 44px');
  drawLine([sample.subtitle], '28px');
  drawLine(sample.header, 'bold 28px');
  drawRule();
  for (const line of sample.lines) drawLine(line, '28px');
  drawRule();
  for (const line of sample.totals) drawLine(line, 'bold 28px');
}

/**
 * The browser preview's gallery. The page's `photo` query chooses the picture: `invoice` (the default), `menu`,
 * `salesReport`, or `blank`, which the dev server cannot read.
 */
export async function pickDrawnPhoto(): Promise<Photo> {
  const canvas = Object.assign(document.createElement('canvas'), { width: WIDTH, height: HEIGHT });
  const context = canvas.getContext('2d');
  if (!context) throw new Error('The browser has no 2D canvas context.');
  context.fillStyle = '#8A6B4F';
  context.fillRect(0, 0, WIDTH, HEIGHT);
  const sample = DOCUMENTS[new URLSearchParams(location.search).get('photo') ?? 'invoice'];
  if (sample) drawDocument(context, sample);
  return { uri: canvas.toDataURL('image/jpeg'), width: WIDTH, height: HEIGHT };
}
