import { act, fireEvent, screen } from '@testing-library/react-native';

import { buildChart, buildHairpin } from '@/test/chart-builders';
import { seedChart } from '@/test/chart-records';
import { createFakeServices } from '@/test/fake-services';
import { renderApp } from '@/test/render-app';

const MEASURES = [{ kick: 'x' }, { snare: 'x--- ---- ---- x' }, { ride: 'x' }];
const MEASURE_HEADING = /^Measure \d+ of/;

// The reorderable list calls this hook, which Reanimated's own mock lacks.
jest.requireMock('react-native-reanimated').useComposedEventHandler = jest.fn();

async function renderEditor(content = buildChart(MEASURES)) {
  const services = createFakeServices();
  await renderApp(services, `/chart/${seedChart(services.fileStore, content)}`);
}

async function pressControl(role, name) {
  const control = await screen.findByRole(role, { name });
  await act(async () => fireEvent.press(control));
}

async function pressButtons(...names) {
  for (const name of names) await pressControl('button', name);
}

function expectLabel(label) {
  expect(screen.getByLabelText(label)).toBeOnTheScreen();
}

describe('measure menu', () => {
  it('does not offer to delete the only measure', async () => {
    await renderEditor(buildChart([{}]));

    await pressButtons('Measure menu');

    expect(screen.getByRole('button', { name: 'Delete' })).toBeDisabled();
  });

  it('removes a section name on a second tap of its chip', async () => {
    await renderEditor(buildChart([{ section: 'Verse' }]));
    await pressButtons('Measure menu');

    await pressControl('radio', 'Verse');

    expect(screen.getByRole('radio', { name: 'Verse' })).not.toBeChecked();
  });

  it('refuses a cue of more than 80 characters', async () => {
    await renderEditor();
    await pressButtons('Measure menu', 'Cue');

    fireEvent.changeText(screen.getByLabelText('Text above the measure'), 'x'.repeat(81));
    await pressButtons('Save');

    expect(screen.getByText('Use at most 80 characters.')).toBeOnTheScreen();
  });

  it('refuses a hairpin whose ends meet', async () => {
    const hairpins = [buildHairpin('cresc', ['m1', 0], ['m1', 1])];
    await renderEditor(buildChart(MEASURES, { hairpins }));

    await pressButtons('Measure menu', 'Crescendo', 'Decrease end beat');

    expect(screen.getByText('The end must come after the start.')).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Save crescendo' })).toBeDisabled();
  });
});

describe('Reorder sheet', () => {
  it.each([
    ['Confirm', /^Measure 2 of 3/],
    ['Cancel', /^Measure 1 of 3/],
  ])('after a move and %s, the selected measure reads %s', async (action, expectedHeading) => {
    await renderEditor();

    await pressButtons('Measure menu', 'Reorder', 'Move measure 1 down', action);

    expectLabel(expectedHeading);
  });
});

describe('range selection', () => {
  it.each([
    ['Duplicate', /^Measure 4 of 5/, 'Snare, beat 1, normal'],
    ['Clear', /^Measure 1 of 3/, 'Kick, beat 1, empty'],
    ['Delete', /^Measure 1 of 1/, 'Ride, beat 1, normal'],
  ])('applies %s to two measures and returns to the grid', async (action, heading, padLabel) => {
    await renderEditor();

    await pressButtons(MEASURE_HEADING, 'Increase last measure', action);

    expectLabel(heading);
    expectLabel(padLabel);
  });

  it('pastes one measure over each measure of the range', async () => {
    await renderEditor();
    await pressButtons(MEASURE_HEADING, 'Copy');

    await pressButtons(MEASURE_HEADING, 'Increase last measure', 'Paste');

    expectLabel(/^Measure 2 of 3/);
    expectLabel('Kick, beat 1, normal');
  });

  it('says how many notes a shorter time signature removes', async () => {
    await renderEditor();
    await pressButtons(MEASURE_HEADING, 'Increase last measure', 'Time signature');

    await pressControl('radio', '3/4');

    expect(screen.getByText('1 note will be removed.')).toBeOnTheScreen();
  });
});
