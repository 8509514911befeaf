import { buildChart } from '@/test/chart-builders';

import { recordAudio, waitForSounds } from './support/audio';
import { goToNextMeasure, openEditor } from './support/editor';
import { expect, test } from './support/fixtures';
import { getButton, tapButton } from './support/touch';

test('a student loops a measure slowly with the snare muted, and speeds up', async ({ page }) => {
  await recordAudio(page);
  const specs = [{ crash: 'x' }, { kick: 'x', snare: '----x' }, { crash: 'x' }];
  await openEditor(page, buildChart(specs, { timeSig: '2/4', bpm: 125 }));
  await goToNextMeasure(page);

  await tapButton(page, 'Practice');
  await page.getByRole('switch', { name: 'Loop measures' }).tap();
  for (let tapCount = 0; tapCount < 4; tapCount++) await tapButton(page, 'Decrease speed');
  await page.getByRole('switch', { name: 'Speed trainer' }).tap();
  await page.getByRole('checkbox', { name: 'Mute Snare' }).tap();
  await tapButton(page, 'Done');

  await expect(page.getByRole('note')).toHaveText(
    '100 BPM · 80% · Up to 125 · Loop 2 · Snare muted',
  );
  await expect(getButton(page, 'Undo')).toBeDisabled();
  await tapButton(page, 'Play');
  // Two passes at 100 BPM, then one at 105.
  expect(await waitForSounds(page, 4)).toEqual(['kick@0', 'kick@1200', 'kick@2400', 'kick@3543']);
});
