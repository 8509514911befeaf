import { readFile } from 'node:fs/promises';

import type { Locator, Page } from '@playwright/test';
import { range } from 'es-toolkit';
import { getDocumentProxy, getResolvedPDFJS } from 'unpdf';

import type { ChartContent } from '@/src/chart/model';

import { seedCharts } from './storage';
import { tapButton } from './touch';

interface PrintedPage {
  /** In points. */
  width: number;
  height: number;
  text: string;
  pathCount: number;
  imageCount: number;
}

// PDF.js needs this method to read fonts, and Node 20 lacks it.
// eslint-disable-next-line no-extend-native
ArrayBuffer.prototype.transferToFixedLength ??= function (this: ArrayBuffer, byteLength) {
  return this.slice(0, byteLength);
};

export function getFirstPage(page: Page): Locator {
  return page.getByLabel('Page 1', { exact: true });
}

export async function openExport(page: Page, content: ChartContent): Promise<void> {
  const [chartId] = await seedCharts(page, [content]);
  await page.goto(`/chart/${chartId}/export`);
  await getFirstPage(page).waitFor();
}

/** Taps the button that shares a file, which the browser preview downloads. */
export async function shareFile(
  page: Page,
  buttonName: string,
): Promise<{ name: string; bytes: Buffer }> {
  const [download] = await Promise.all([
    page.waitForEvent('download'),
    tapButton(page, buttonName),
  ]);
  return { name: download.suggestedFilename(), bytes: await readFile(await download.path()) };
}

/** Shares the print HTML, prints it with Chromium as a phone's web view does, and reads the PDF. */
export async function printSharedPdf(page: Page): Promise<PrintedPage[]> {
  const { bytes } = await shareFile(page, 'Share');
  const printPage = await page.context().newPage();
  await printPage.setContent(bytes.toString());
  const pdfBytes = await printPage.pdf({ preferCSSPageSize: true });
  await printPage.close();
  return readPdfPages(pdfBytes);
}

async function readPdfPages(bytes: Buffer): Promise<PrintedPage[]> {
  const { OPS } = await getResolvedPDFJS();
  const pdf = await getDocumentProxy(new Uint8Array(bytes));
  return Promise.all(
    range(1, pdf.numPages + 1).map(async (pageNumber) => {
      const pdfPage = await pdf.getPage(pageNumber);
      const [, , width, height] = pdfPage.view;
      const { items } = await pdfPage.getTextContent();
      const { fnArray: operators } = await pdfPage.getOperatorList();
      return {
        width,
        height,
        text: items.map((item) => ('str' in item ? item.str : '')).join(''),
        pathCount: operators.filter((operator) => operator === OPS.constructPath).length,
        imageCount: operators.filter((operator) => operator === OPS.paintImageXObject).length,
      };
    }),
  );
}
