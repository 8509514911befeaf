import { getStringAsync } from 'expo-clipboard';
import { act, fireEvent, screen } from 'expo-router/testing-library';

import { redirectSystemPath } from '@/app/+native-intent';
import { exportChartFile } from '@/src/formats/chart-file';
import { getChartPath } from '@/src/storage/chart-files';
import { buildChart } from '@/test/chart-builders';
import { seedChart } from '@/test/chart-records';
import { createFakeServices } from '@/test/fake-services';
import { renderApp } from '@/test/render-app';

jest.mock('expo-clipboard', () => ({ getStringAsync: jest.fn() }));

const CHART = buildChart([{ snare: '----a--g' }], { title: 'Lesson 4' });
const CHART_DOCUMENT = {
  name: undefined,
  bytes: Uint8Array.from(Buffer.from(exportChartFile(CHART))),
};
const TAB = 'HH|x-x-x-x-x-x-|\nSD|------o-----|';

let services: ReturnType<typeof createFakeServices>;

async function pressControl(role: 'button' | 'radio', name: string) {
  fireEvent.press(screen.getByRole(role, { name }));
  await act(() => jest.advanceTimersByTimeAsync(200));
}

async function previewText(text: string) {
  await renderApp(services, '/import');
  fireEvent.changeText(screen.getByLabelText('Tab or link'), text);
  await pressControl('button', 'Preview');
}

function openSystemUri(uri: string) {
  return renderApp(services, redirectSystemPath({ path: uri, initial: true })!);
}

beforeEach(() => {
  services = createFakeServices();
});

describe('a file from another app', () => {
  it.each([
    'content://com.example.documents/document/primary%3ADownload%2FR%26B+1.flamacue',
    'file:///app/Documents/Inbox/Take%20%232%20100%25.flamacue',
  ])('is read from exactly %s', async (uri) => {
    services.documents.documentsByUri.set(uri, CHART_DOCUMENT);
    await openSystemUri(uri);
    expect(screen.getByLabelText('Title')).toHaveDisplayValue('Lesson 4');
  });

  it('shows an error when it cannot be read', async () => {
    await openSystemUri('content://com.example.mail/attachment/7');
    expect(screen.getByText(/This file couldn’t be read/)).toBeOnTheScreen();
  });
});

describe('a picked file', () => {
  it('is added beside the chart that it was exported from', async () => {
    const originalId = seedChart(services.fileStore, CHART);
    services.documents.pickedDocument = CHART_DOCUMENT;
    const app = await renderApp(services, '/import');
    await pressControl('button', 'Choose a file');
    await pressControl('button', 'Add to library');

    const newId = app.getPathname().split('/')[2];
    expect(newId).not.toBe(originalId);
    expect(JSON.parse(services.fileStore.readFile(getChartPath(newId))!).content).toEqual(CHART);
  });

  it('can be corrected in the text field when it is a tab', async () => {
    services.documents.pickedDocument = {
      name: 'tab.txt',
      bytes: Uint8Array.from(Buffer.from(TAB)),
    };
    await renderApp(services, '/import');
    await pressControl('button', 'Choose a file');
    await pressControl('button', 'Back');
    expect(screen.getByLabelText('Tab or link')).toHaveDisplayValue(TAB);
  });

  it('leaves the form usable when the picker is cancelled', async () => {
    await renderApp(services, '/import');
    await pressControl('button', 'Choose a file');
    expect(screen.getByRole('button', { name: 'Choose a file' })).toBeEnabled();
    expect(screen.queryByText(/couldn’t/)).toBeNull();
  });
});

describe('pasting', () => {
  it('explains an empty clipboard', async () => {
    jest.mocked(getStringAsync).mockResolvedValue('');
    await renderApp(services, '/import');
    await pressControl('button', 'Paste from clipboard');
    expect(screen.getByText(/nothing to paste/)).toBeOnTheScreen();
  });

  it('never replaces typed text', async () => {
    jest.mocked(getStringAsync).mockResolvedValue('See you at five');
    await previewText('HH|x-');
    await pressControl('button', 'Paste from clipboard');
    expect(screen.getByLabelText('Tab or link')).toHaveDisplayValue('HH|x-');
  });
});

describe('the preview', () => {
  it('returns to the text on Back', async () => {
    await previewText(TAB);
    await pressControl('button', 'Back');
    expect(screen.getByLabelText('Tab or link')).toHaveDisplayValue(TAB);
  });

  it('keeps an edited title when the time signature changes', async () => {
    await previewText(TAB);
    fireEvent.changeText(screen.getByLabelText('Title'), 'Slow blues');
    await pressControl('radio', '6/8');
    expect(screen.getByText('Drum tab · 6/8 · 1 measure')).toBeOnTheScreen();
    expect(screen.getByLabelText('Title')).toHaveDisplayValue('Slow blues');
  });

  it('requires a title', async () => {
    await previewText(TAB);
    fireEvent.changeText(screen.getByLabelText('Title'), ' ');
    expect(screen.getByText('Give the chart a title.')).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Add to library' })).toBeDisabled();
  });

  it('plays the imported notes', async () => {
    await previewText(TAB);
    await pressControl('button', 'Play');
    expect(services.audio.startedSources.length).toBeGreaterThan(0);
  });
});
