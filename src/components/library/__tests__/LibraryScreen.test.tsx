import { act, fireEvent, screen } from '@testing-library/react-native';

import { buildChart } from '@/test/chart-builders';
import { seedChart } from '@/test/chart-records';
import { createFakeServices } from '@/test/fake-services';
import { renderApp } from '@/test/render-app';

async function renderLibrary(titles = []) {
  const services = createFakeServices();
  titles.forEach((title) => seedChart(services.fileStore, buildChart(undefined, { title })));
  return renderApp(services);
}

async function pressButton(name) {
  const button = await screen.findByRole('button', { name });
  await act(async () => void fireEvent.press(button));
}

async function typeText(label, text) {
  const input = await screen.findByLabelText(label);
  await act(async () => fireEvent.changeText(input, text));
}

describe('Library', () => {
  it('labels a chart with its facts and badge', async () => {
    await renderLibrary(['Rock']);

    expect(
      screen.getByRole('button', { name: /^Rock, 4\/4, 120 BPM, 2 measures, edited .*, Local$/ }),
    ).toBeOnTheScreen();
  });

  it('says when no title matches the search', async () => {
    await renderLibrary(['Rock']);

    await typeText('Search by title', 'samba');

    expect(screen.getByText('No matching charts')).toBeOnTheScreen();
  });

  it('keeps a chart when its deletion is cancelled', async () => {
    await renderLibrary(['Rock']);
    fireEvent(screen.getByRole('button', { name: /^Rock/ }), 'longPress');
    await pressButton('Delete');

    await pressButton('Cancel');

    expect(screen.getByRole('button', { name: /^Rock/ })).toBeOnTheScreen();
  });
});

describe('New chart sheet', () => {
  it.each([
    ['   ', 'Give the chart a title.'],
    ['x'.repeat(81), 'Keep the title to 80 characters.'],
  ])('refuses the title "%s"', async (title, message) => {
    await renderLibrary();
    await pressButton('New chart');
    await typeText('Title', title);

    await pressButton('Create chart');

    expect(screen.getByText(message)).toBeOnTheScreen();
  });

  it('counts an emoji as one character', async () => {
    await renderLibrary();
    await pressButton('New chart');

    await typeText('Title', '🥁'.repeat(80));

    expect(screen.getByText('80/80')).toBeOnTheScreen();
    expect(screen.queryByRole('alert')).toBeNull();
  });

  it('explains why 1/4 is unavailable in 7/8', async () => {
    await renderLibrary();
    await pressButton('New chart');
    await act(async () => fireEvent.press(screen.getByRole('radio', { name: '7/8' })));

    fireEvent.press(screen.getByRole('radio', { name: '1/4' }));

    expect(
      screen.getByText('A 7/8 measure does not divide evenly into 1/4 notes.'),
    ).toBeOnTheScreen();
  });

  it('asks before it discards a typed title', async () => {
    await renderLibrary();
    await pressButton('New chart');
    await typeText('Title', 'Samba');

    await pressButton('Cancel');

    expect(screen.getByText('Discard your changes?')).toBeOnTheScreen();
  });

  it('starts empty when it is reopened while closing', async () => {
    await renderLibrary();
    await pressButton('New chart');
    await typeText('Title', 'Samba');
    await pressButton('Cancel');
    await pressButton('Discard');

    await pressButton('New chart');

    expect(screen.getByLabelText('Title')).toHaveDisplayValue('');
  });
});
