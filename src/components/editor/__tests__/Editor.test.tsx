import { act, fireEvent, screen } from '@testing-library/react-native';
import { State } from 'react-native-gesture-handler';
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils';

import { buildChart } from '@/test/chart-builders';
import { seedChart } from '@/test/chart-records';
import { createFakeServices } from '@/test/fake-services';
import { advanceTime } from '@/test/fake-timers';
import { renderApp } from '@/test/render-app';

async function renderEditor(content = buildChart()) {
  const services = createFakeServices();
  await renderApp(services, `/chart/${seedChart(services.fileStore, content)}`);
  return services;
}

async function pressControls(...labels) {
  for (const label of labels) {
    fireEvent.press(screen.getByLabelText(label));
    await advanceTime(300);
  }
}

/** Delivers a whole drag without a render between its events. */
async function dragGesture(testId, start, end) {
  act(() => {
    fireGestureHandler(getByGestureTestId(testId), [
      { state: State.BEGAN, ...start },
      { state: State.ACTIVE, ...start },
      { state: State.ACTIVE, ...end },
    ]);
  });
  await advanceTime(300);
}

/** Returns "2 e, ghost" for each filled pad of the row. */
function listFilledPads(rowName) {
  const prefix = `${rowName}, beat `;
  return screen
    .queryAllByLabelText(new RegExp(`^${prefix}.*(?<!empty)$`))
    .map((pad) => pad.props.accessibilityLabel.replace(prefix, ''));
}

describe('pads', () => {
  it('hide the first-use hint with the first note', async () => {
    await renderEditor();
    expect(screen.getByText(/Tap a pad/)).toBeOnTheScreen();
    await pressControls('Kick, beat 1, empty');
    expect(screen.queryByText(/Tap a pad/)).toBeNull();
  });

  it('sound an entered note but not an erased one', async () => {
    const { audio } = await renderEditor();
    await pressControls('Kick, beat 1, empty', 'Erase', 'Kick, beat 1, normal');
    expect(audio.startedSources).toMatchObject([{ sampleName: expect.stringMatching(/^kick/) }]);
  });

  it('take the articulation of the tool in one touch', async () => {
    await renderEditor(buildChart([{ snare: 'a' }]));
    await pressControls('Flam', 'Snare, beat 1, accent', 'Snare, beat 2 e, empty');
    expect(screen.getByRole('radio', { name: 'Flam' })).toBeChecked();
    expect(listFilledPads('Snare')).toEqual(['1, flam', '2 e, flam']);
  });

  it('say why a tom takes no rim click', async () => {
    await renderEditor();
    await pressControls('Rim', 'Tom 1, beat 1, empty');
    expect(screen.getByText('Only the snare has a rim click.')).toBeOnTheScreen();
    expect(listFilledPads('Tom 1')).toEqual([]);
  });

  it('offer the articulations of their own piece on a long press', async () => {
    await renderEditor();
    fireEvent(screen.getByLabelText('Ride, beat 3, empty'), 'longPress');
    await advanceTime(300);
    expect(screen.queryByRole('radio', { name: 'Buzz' })).toBeNull();
    await pressControls('Bell');
    expect(listFilledPads('Ride')).toEqual(['3, bell']);
  });
});

describe('a drag with a tool', () => {
  it('paints the pads that it crosses', async () => {
    await renderEditor(buildChart([{ subdivision: 4 }], { timeSig: '2/4' }));
    await pressControls('Accent');
    await dragGesture('paint', { x: 1, y: 1 }, { x: 2000, y: 1 });
    expect(listFilledPads('Crash')).toEqual(['1, accent', '2, accent']);
  });

  it('paints nothing after its long press has opened the pad menu', async () => {
    await renderEditor();
    await pressControls('Accent');
    fireEvent(screen.getByLabelText('Crash, beat 1, empty'), 'longPress');
    await dragGesture('paint', { x: 1, y: 1 }, { x: 2000, y: 1 });
    fireEvent.press(screen.getByText('Done'));
    await advanceTime(300);
    expect(screen.getByLabelText('Crash, beat 1, empty')).toBeOnTheScreen();
  });
});

describe('the tempo dial', () => {
  it('follows a drag that ends before the next render', async () => {
    await renderEditor();
    await dragGesture('tempo-drag', { translationX: 0 }, { translationX: 4 });
    expect(screen.getByLabelText('Tempo')).toHaveAccessibilityValue({ now: 121 });
  });

  it('is adjustable by a screen reader', async () => {
    await renderEditor();
    const dial = screen.getByRole('adjustable', { name: 'Tempo' });
    fireEvent(dial, 'accessibilityAction', { nativeEvent: { actionName: 'decrement' } });
    expect(dial).toHaveAccessibilityValue({ now: 119 });
  });
});

describe('the row menu', () => {
  it('fills a row of triplets with a shuffle', async () => {
    await renderEditor(buildChart([{}], { timeSig: '1/4' }));
    await pressControls('Beat 1', 'Triplets, all beats', 'Ride row', 'Shuffle');
    expect(listFilledPads('Ride')).toEqual(['1, normal', '1 let, normal']);
  });

  it('keeps an optional row after clearing it', async () => {
    await renderEditor(buildChart([{ cowbell: 'x' }]));
    await pressControls('Cowbell row', 'Clear row');
    expect(screen.getByLabelText('Cowbell, beat 1, empty')).toBeOnTheScreen();
  });

  it('fills a row with off-beats', async () => {
    await renderEditor(buildChart([{}], { timeSig: '2/4' }));
    await pressControls('Open hi-hat row', 'Off-beats');
    expect(listFilledPads('Open hi-hat')).toEqual(['1 &, normal', '2 &, normal']);
  });

  it('adds the sticking row, whose pads cycle through the hands', async () => {
    await renderEditor();
    await pressControls('Kick row', 'Sticking');
    fireEvent.press(screen.getByText('Done'));
    await pressControls('Sticking, beat 1, empty', 'Sticking, beat 1, right hand');
    expect(listFilledPads('Sticking')).toEqual(['1, left hand']);
  });
});

describe('the beat menu', () => {
  it('clears one beat', async () => {
    await renderEditor(buildChart([{ subdivision: 8, kick: 'x- xx x-' }]));
    await pressControls('Beat 2', 'Clear beat');
    expect(listFilledPads('Kick')).toEqual(['1, normal', '3, normal']);
  });

  it('asks before triplets remove a note', async () => {
    await renderEditor(buildChart([{ subdivision: 8, kick: 'xx xx' }]));
    await pressControls('Beat 2', 'Triplets, this beat');
    expect(screen.getByText('1 note will be removed.')).toBeOnTheScreen();
    await pressControls('Change', 'Kick, beat 2 let, empty');
    expect(listFilledPads('Kick')).toEqual([
      '1, normal',
      '1 &, normal',
      '2, normal',
      '2 let, normal',
    ]);
  });
});

describe('the measure bar', () => {
  it('adds a measure after the last one and selects it', async () => {
    await renderEditor();
    await pressControls('Next measure', 'Add measure');
    expect(screen.getByLabelText('Measure 3 of 3, sixteenth')).toBeOnTheScreen();
  });

  it('makes a measure of triplets straight when a subdivision is chosen', async () => {
    await renderEditor(
      buildChart([{ tuplets: [{ beatIndex: 0, slotCount: 3 }] }], { timeSig: '1/4' }),
    );
    expect(screen.getByLabelText('Measure 1 of 1, triplets')).toBeOnTheScreen();
    await pressControls('1/16');
    expect(screen.getByLabelText('Snare, beat 1 e, empty')).toBeOnTheScreen();
  });

  it('disables quarter notes in 7/8', async () => {
    await renderEditor(buildChart([{ subdivision: 8 }], { timeSig: '7/8' }));
    expect(screen.getByRole('radio', { name: '1/4' })).toBeDisabled();
  });
});

describe('during playback', () => {
  it('a tap edits the playing measure and keeps the grid on it', async () => {
    await renderEditor(buildChart(Array(3).fill({ subdivision: 4 }), { timeSig: '2/4' }));
    await pressControls('Play');
    await advanceTime(1000);
    await pressControls('Crash, beat 1, empty');
    await advanceTime(1000);
    expect(screen.getByLabelText('Measure 2 of 3, quarter')).toBeOnTheScreen();
    expect(listFilledPads('Crash')).toEqual(['1, normal']);
  });
});

describe('the Grooves sheet', () => {
  it('selects the last measure that it writes', async () => {
    await renderEditor();
    await pressControls('Grooves', '8 measures', 'Insert Pop rock');
    expect(screen.getByLabelText('Measure 8 of 8, sixteenth')).toBeOnTheScreen();
  });

  it('shows the optional row that a groove uses', async () => {
    await renderEditor();
    await pressControls('Grooves', 'Jazz', 'Insert Jazz ride');
    expect(listFilledPads('Hi-hat foot')).toEqual(['2, normal', '4, normal']);
  });

  it('keeps the category of each tab for the next opening', async () => {
    await renderEditor();
    await pressControls('Grooves', 'Rudiments', 'Roll', 'Insert Double stroke roll', 'Grooves');
    expect(screen.getByRole('radio', { name: 'Roll' })).toBeChecked();
  });

  it('plays a groove until the sheet closes', async () => {
    const { audio } = await renderEditor();
    await pressControls('Grooves', 'Play Pop rock');
    fireEvent.press(screen.getByText('Done'));
    await advanceTime(300);
    const hitCount = audio.startedSources.length;
    await advanceTime(1000);
    expect(hitCount).toBeGreaterThan(0);
    expect(audio.startedSources).toHaveLength(hitCount);
  });

  it('says why a full chart takes no groove', async () => {
    await renderEditor(buildChart(Array(500).fill({ kick: 'x' })));
    await pressControls('Grooves');
    expect(screen.getByLabelText('Insert Pop rock')).toBeDisabled();
    expect(screen.getAllByText('A chart holds at most 500 measures.')[0]).toBeOnTheScreen();
  });
});
