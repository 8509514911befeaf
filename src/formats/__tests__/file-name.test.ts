import { getExportFileName } from '../file-name';

describe('getExportFileName', () => {
  it.each([
    ['Saturday Funk', 'Saturday Funk.pdf'],
    ['Café 間奏 🥁', 'Café 間奏 🥁.pdf'],
    ['Shuffle in 6/8', 'Shuffle in 6-8.pdf'],
    ['<b>R&B</b> "1/2"', 'bR&B-b 1-2.pdf'],
    ['100% Funk [live]', '100 Funk live.pdf'],
    ['...And More', 'And More.pdf'],
    ['../../charts', '-..-charts.pdf'],
    ['???', 'Chart.pdf'],
    ['CON', 'Chart.pdf'],
  ])('names the title %j as %j', (title, expected) => {
    expect(getExportFileName(title, 'pdf')).toBe(expected);
  });

  it('fits the longest title and its extension into 255 bytes', () => {
    const name = getExportFileName('🥁'.repeat(80), 'musicxml');

    expect(name).toMatch(/^(🥁)+\.musicxml$/u);
    expect(Buffer.byteLength(name)).toBeLessThanOrEqual(255);
  });
});
