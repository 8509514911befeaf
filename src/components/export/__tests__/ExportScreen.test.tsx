import { fireEvent, screen } from 'expo-router/testing-library';
import { range } from 'es-toolkit';
import { getLocales } from 'expo-localization';
import { View } from 'react-native';

import type { ChartContent } from '@/src/chart/model';
import { buildChart } from '@/test/chart-builders';
import { seedChart } from '@/test/chart-records';
import { createFakeServices } from '@/test/fake-services';
import { advanceTime } from '@/test/fake-timers';
import { renderApp } from '@/test/render-app';

jest.mock('expo-localization', () => ({ getLocales: jest.fn() }));

const GROOVE = buildChart([{ hhClosed: 'x-x-x-x-', snare: '----x' }], { title: 'Funk 1/2' });

let services: ReturnType<typeof createFakeServices>;

function setRegion(regionCode: string | null) {
  (getLocales as jest.Mock).mockReturnValue([{ regionCode }]);
}

async function openExport(content: ChartContent = GROOVE) {
  await renderApp(services, `/chart/${seedChart(services.fileStore, content)}/export`);
  await advanceTime(1000);
}

async function pressControl(role: 'button' | 'radio', name: string) {
  fireEvent.press(screen.getByRole(role, { name }));
  await advanceTime(1000);
}

function layOutPreview() {
  fireEvent(screen.getByLabelText('PDF preview'), 'layout', {
    nativeEvent: { layout: { width: 358, height: 560 } },
  });
}

beforeEach(() => {
  services = createFakeServices();
  setRegion('DE');
  jest
    .spyOn(View.prototype, 'measureInWindow')
    .mockImplementation((callback) => callback(16, 760, 358, 50));
});

describe('Export screen', () => {
  it('shares a PDF that is named after the chart, anchored at the Share button', async () => {
    await openExport();
    await pressControl('button', 'Share');

    expect(services.exporter.sharedFiles).toEqual([
      {
        name: 'Funk 1-2.pdf',
        data: expect.stringContaining('>Funk 1/2</text>'),
        mimeType: 'application/pdf',
        anchor: { x: 16, y: 760, width: 358, height: 50 },
      },
    ]);
  });

  it.each([
    ['US', 'Letter'],
    ['JP', 'A4'],
    [null, 'A4'],
  ])('starts in the region %s with %s paper', async (regionCode, name) => {
    setRegion(regionCode);
    await openExport();

    expect(screen.getByRole('radio', { name })).toBeChecked();
  });

  it('disables Share while the PDF is being created', async () => {
    jest.spyOn(services.exporter, 'createPdf').mockReturnValue(new Promise(() => {}));
    await openExport();
    layOutPreview();

    expect(screen.getByText('Creating PDF…')).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Share' })).toBeDisabled();
  });

  it('ignores a PDF that finishes after the paper size has changed', async () => {
    const staleFile = services.exporter.createFile('Funk 1-2.pdf', 'A4 pages');
    jest
      .spyOn(services.exporter, 'createPdf')
      .mockImplementationOnce(() => new Promise((resolve) => setTimeout(resolve, 5000, staleFile)));
    await openExport();
    await pressControl('radio', 'Letter');
    await advanceTime(5000);
    await pressControl('button', 'Share');

    expect(services.exporter.sharedFiles[0].data).toContain('size: 612pt 792pt');
  });

  it('offers a retry after a failure', async () => {
    jest.spyOn(services.exporter, 'createPdf').mockRejectedValueOnce(new Error('Print failed'));
    await openExport();
    expect(screen.getByText('The PDF couldn’t be created.')).toBeOnTheScreen();

    await pressControl('button', 'Retry');
    layOutPreview();

    expect(screen.getByText('Page 1 of 1')).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Share' })).toBeEnabled();
  });

  it('names a full disk as the cause of a failure', async () => {
    jest.spyOn(services.exporter, 'createPdf').mockRejectedValue(new Error('Write failed'));
    jest.spyOn(services.fileStore, 'isDiskFull').mockReturnValue(true);
    await openExport();

    expect(screen.getByText('Not enough space to create the PDF.')).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Retry' })).toBeEnabled();
  });

  it('still shares the PDF when the preview fails', async () => {
    await openExport();
    layOutPreview();
    fireEvent(screen.getByTestId('pdf-preview'), 'error');
    await pressControl('button', 'Share');

    expect(screen.getByText('No preview')).toBeOnTheScreen();
    expect(services.exporter.sharedFiles).toHaveLength(1);
  });

  it('opens one share sheet at a time', async () => {
    const shareFile = jest
      .spyOn(services.exporter, 'shareFile')
      .mockReturnValue(new Promise(() => {}));
    await openExport();
    await pressControl('button', 'Share');
    await pressControl('button', 'Share');

    expect(shareFile).toHaveBeenCalledTimes(1);
  });

  it('reports a share sheet that fails to open, until the next attempt', async () => {
    jest.spyOn(services.exporter, 'shareFile').mockRejectedValueOnce(new Error('No activity'));
    await openExport();
    await pressControl('button', 'Share');
    expect(screen.getByText(/PDF couldn’t be shared/)).toBeOnTheScreen();

    await pressControl('button', 'Share');

    expect(screen.queryByText(/PDF couldn’t be shared/)).toBeNull();
  });

  it('explains why a chart with too many repeats gives no MIDI file', async () => {
    await openExport(buildChart(range(4).map(() => ({ repeatEnd: true, repeatCount: 16 }))));
    await pressControl('button', 'Other formats');
    await pressControl('button', 'MIDI');
    await advanceTime(1000);

    expect(screen.getByText(/more than 20,000 measures/)).toBeOnTheScreen();
    expect(services.exporter.sharedFiles).toEqual([]);
  });
});
