import { screen } from '@testing-library/react-native';

import { buildChart } from '@/test/chart-builders';
import { readRecord } from '@/test/chart-records';
import { buildUpload } from '@/test/chart-uploads';
import { EMAIL, pressButton, renderGuest } from '@/test/render-account';

/** Backs up a chart of two empty measures whose id the server already holds as `theirs`. */
async function openConflict(theirs) {
  const { server, fileStore, chartIds } = await renderGuest({ chartCount: 1 });
  const [id] = chartIds;
  await pressButton('Sign in with Google');
  server.storeChart(EMAIL, { id, ...buildUpload(theirs) });
  await pressButton('Back up');
  await pressButton('1 chart with a conflict');
  await pressButton(/Conflict$/);
  return { fileStore, getRecord: () => readRecord(fileStore, id) };
}

it('writes out the differences that the notation does not show', async () => {
  await openConflict({ content: buildChart([{ cue: 'Bass enters' }, {}], { bpm: 90 }) });

  expect(screen.getByText('120 BPM')).toBeOnTheScreen();
  expect(screen.getByText('90 BPM · “Bass enters”')).toBeOnTheScreen();
});

it('pages to a later difference', async () => {
  await openConflict({ content: buildChart([{ kick: 'x' }, {}, {}, {}]) });

  await pressButton('Next difference');

  expect(screen.getByText('Measures 3–4 of 4')).toBeOnTheScreen();
});

it('keeps the conflict for later', async () => {
  const { getRecord } = await openConflict({ content: buildChart([{}]) });

  await pressButton('Later');

  expect(screen.queryByText('Keep both')).toBeNull();
  expect(getRecord().syncState).toBe('conflict');
});

it('names the copy after Keep both', async () => {
  await openConflict({ content: buildChart([{}]) });

  await pressButton('Keep both');

  expect(screen.getByText('Your version is now “Test chart copy”.')).toBeOnTheScreen();
});

it('stays open and says why when the copy for Keep both cannot be saved', async () => {
  const { fileStore } = await openConflict({ content: buildChart([{}]) });
  fileStore.setDiskFull(true);

  await pressButton('Keep both');

  expect(screen.getByText(/Flamacue could not save/)).toBeOnTheScreen();
  expect(screen.getByText('Keep both')).toBeOnTheScreen();
});

it('deletes a chart that was deleted elsewhere on request', async () => {
  const { getRecord } = await openConflict({ deletedAt: new Date().toISOString() });

  await pressButton('Delete here too');

  expect(getRecord()).toBeUndefined();
});
