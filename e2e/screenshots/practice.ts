import { openEditor } from '../support/editor';
import { test } from '../support/fixtures';
import { captureScreen } from '../support/screenshots';
import { SONG } from '../support/song';
import { tapButton } from '../support/touch';

test('practice', async ({ page }) => {
  await openEditor(page, SONG);
  await tapButton(page, 'Practice');
  await captureScreen(page, 'practice-idle');

  await page.getByRole('switch', { name: 'Loop measures' }).tap();
  await page.getByRole('radio', { name: /^Chorus 2/ }).tap();
  for (let tapCount = 0; tapCount < 5; tapCount++) await tapButton(page, 'Decrease speed');
  await tapButton(page, 'Done');
  await captureScreen(page, 'practice-indicator');

  await tapButton(page, 'Practice');
  await captureScreen(page, 'practice-loop');
  for (const name of ['Speed trainer', 'Metronome', 'Gap training']) {
    await page.getByRole('switch', { name }).tap();
  }
  for (const name of ['Mute Snare', 'Mute Kick']) await page.getByRole('checkbox', { name }).tap();
  await captureScreen(page, 'practice-all-active');
  await tapButton(page, 'Done');
  await captureScreen(page, 'practice-indicator-all-active');

  await tapButton(page, 'Stage view');
  await tapButton(page, 'Got it');
  await captureScreen(page, 'practice-on-stage');
});
