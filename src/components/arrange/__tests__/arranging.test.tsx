import { act, fireEvent, screen } from '@testing-library/react-native';

import { buildChart, buildHairpin } from '@/test/chart-builders';
import { seedChart } from '@/test/chart-records';
import { createFakeServices } from '@/test/fake-services';
import { renderApp } from '@/test/render-app';

const MEASURES = [{ kick: 'x' }, { snare: 'x--- ---- ---- x' }, { ride: 'x' }];
const MEASURE_HEADING = /^Measure \d+ of/;

// The reorderable list needs one hook that Reanimated's mock lacks, and calls its animated ref.
Object.assign(jest.requireMock('react-native-reanimated'), {
  useComposedEventHandler: jest.fn(),
  useAnimatedRef: () => jest.fn(),
});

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

function expectHeading(name) {
  expect(screen.getByRole('heading', { name })).toBeOnTheScreen();
}

describe('measure menu', () => {
  it('does not offer to delete the only measure', async () => {
    await renderEditor(buildChart([{}]));

    await pressButtons('Measure menu');

    expect(screen.getByRole('button', { name: 'Delete' })).toBeDisabled();
  });

  it('disables the actions that add a measure at the limit, and says why', async () => {
    await renderEditor(buildChart(Array(500).fill({})));

    await pressButtons('Measure menu');

    expect(screen.getByRole('button', { name: 'Duplicate' })).toBeDisabled();
    expect(screen.getByRole('button', { name: 'Insert' })).toBeDisabled();
    expect(screen.getByText('A chart holds at most 500 measures.')).toBeOnTheScreen();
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

  it('removes a cue', async () => {
    await renderEditor(buildChart([{ cue: 'stop on 4' }]));

    await pressButtons('Measure menu', 'Cue', 'Remove cue', 'Measure menu', 'Cue');

    expect(screen.getByLabelText('Text above the measure')).toHaveDisplayValue('');
  });

  it('asks for the end of a repeat that has only a start', async () => {
    await renderEditor();
    await pressButtons('Measure menu');

    await pressControl('switch', 'Starts here');

    expect(screen.getByText(/^Now turn on “Ends here”/)).toBeOnTheScreen();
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
    await pressButtons('Measure menu', 'Reorder');
    fireEvent(screen.getByTestId('reorder-viewport'), 'layout', {
      nativeEvent: { layout: { width: 390, height: 700 } },
    });

    await pressButtons('Move measure 1 down', action);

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

  it.each([
    ['2 measures', 'Measures 2–3'],
    ['Section', 'Measures 1–3'],
    ['All', 'Measures 1–4'],
  ])('extends measure 2 with the preset "%s" to %s', async (preset, expectedHeading) => {
    await renderEditor(buildChart([{ section: 'Verse' }, {}, {}, { section: 'Chorus' }]));
    await pressButtons('Next measure', MEASURE_HEADING);

    await pressControl('radio', preset);

    expectHeading(expectedHeading);
  });

  it('survives a cancelled hairpin', async () => {
    await renderEditor();

    await pressButtons(MEASURE_HEADING, 'Increase last measure', 'Crescendo', 'Cancel');

    expectHeading('Measures 1–2');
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
