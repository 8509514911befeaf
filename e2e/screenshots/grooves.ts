import { buildChart } from '@/test/chart-builders';

import { openEditor, selectRadio } from '../support/editor';
import { test } from '../support/fixtures';
import { captureScreen } from '../support/screenshots';
import { tapButton } from '../support/touch';

test('the built-in collection', async ({ page }) => {
  await openEditor(page, buildChart([{}, {}], { title: 'New groove', bpm: 100 }));
  await tapButton(page, 'Grooves');
  await captureScreen(page, 'grooves');

  await selectRadio(page, 'Fills');
  await captureScreen(page, 'grooves-fills');

  await selectRadio(page, 'Rudiments');
  await tapButton(page, 'Play Single paradiddle');
  await captureScreen(page, 'grooves-rudiment-playing');
});
