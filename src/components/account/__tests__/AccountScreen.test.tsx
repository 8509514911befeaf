import { act, fireEvent, screen } from '@testing-library/react-native';

import { buildChart } from '@/test/chart-builders';
import { readRecord, seedChart } from '@/test/chart-records';
import { buildUpload } from '@/test/chart-uploads';
import { createFakeConnection, createFakeServer } from '@/test/fake-server';
import { createFakeServices } from '@/test/fake-services';
import { renderApp } from '@/test/render-app';

const EMAIL = 'ana.silva@example.com';

async function pressButton(name) {
  fireEvent.press(screen.getByRole('button', { name }));
  await act(() => jest.advanceTimersByTimeAsync(300));
}

async function renderGuest({ chartCount = 0 } = {}) {
  const server = createFakeServer();
  const connection = createFakeConnection(server);
  const googleSignIn = { requestIdToken: jest.fn(async () => `dev:${EMAIL}`) };
  const services = {
    ...createFakeServices(),
    backup: { serverUrl: '', googleSignIn, httpAdapter: connection.adapter },
  };
  const chartIds = Array.from({ length: chartCount }, () =>
    seedChart(services.fileStore, buildChart()),
  );
  await renderApp(services, '/account');
  return { server, connection, googleSignIn, chartIds, fileStore: services.fileStore };
}

/** Signs in and backs up two charts. */
async function renderSignedIn() {
  const context = await renderGuest({ chartCount: 2 });
  await pressButton('Sign in with Google');
  await pressButton('Back up');
  return context;
}

async function deleteAccount(confirmationText = 'DELETE') {
  await pressButton('Delete account');
  fireEvent.changeText(screen.getByLabelText('Type “DELETE” to confirm'), confirmationText);
  await pressButton('Delete');
}

it('says that backup is unavailable in a build without a server', async () => {
  await renderApp(createFakeServices(), '/account');

  expect(screen.getByText('Backup is unavailable')).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'Sign in with Google' })).toBeNull();
});

describe('sign-in', () => {
  it('shows the masked email and the last sync', async () => {
    await renderSignedIn();

    expect(screen.getByText('a•••@example.com')).toBeOnTheScreen();
    expect(screen.getByText('Just now')).toBeOnTheScreen();
    expect(screen.getByText('2 charts synced')).toBeOnTheScreen();
  });

  it('is busy until the server answers', async () => {
    const { connection } = await renderGuest();
    connection.setFault('stalledRequest');

    await pressButton('Sign in with Google');

    expect(screen.getByRole('button', { name: 'Signing in…' })).toBeDisabled();
  });

  it('shows no error after a cancellation', async () => {
    const { connection, googleSignIn } = await renderGuest();
    googleSignIn.requestIdToken.mockResolvedValue(null);

    await pressButton('Sign in with Google');

    expect(screen.queryByText(/try again/i)).toBeNull();
    expect(connection.requests).toEqual([]);
  });

  it.each([
    ['lostRequest', /Check your connection/],
    [{ status: 401 }, /could not be verified/],
    [{ status: 503 }, /having trouble/],
  ])('explains the failure %j', async (fault, expectedMessage) => {
    const { connection } = await renderGuest();
    connection.setFault(fault);

    await pressButton('Sign in with Google');

    expect(screen.getByText(expectedMessage)).toBeOnTheScreen();
  });

  it('is requested again after the server has refused a refresh', async () => {
    const { server } = await renderSignedIn();
    server.revokeSessions();

    await pressButton('Sync now');
    expect(screen.getByText('Backup is paused')).toBeOnTheScreen();

    await pressButton('Sign in with Google');
    expect(screen.getByRole('button', { name: 'Sync now' })).toBeEnabled();
  });
});

it('uploads nothing after a declined offer, until the user asks again', async () => {
  const { server } = await renderGuest({ chartCount: 2 });
  await pressButton('Sign in with Google');

  await pressButton('Not now');
  expect(server.listCharts(EMAIL)).toEqual([]);

  await pressButton('2 charts not backed up');
  await pressButton('Back up');
  expect(server.listCharts(EMAIL)).toHaveLength(2);
});

it('shows a sync in progress, then its timeout', async () => {
  const { connection } = await renderSignedIn();
  connection.setFault('stalledRequest');

  await pressButton('Sync now');
  expect(screen.getByRole('button', { name: 'Syncing…' })).toBeDisabled();

  await act(async () => connection.stalledExchanges[0].timeOut());
  expect(screen.getByText(/No connection to your backup/)).toBeOnTheScreen();
});

describe('sign-out', () => {
  it('works offline and keeps the charts', async () => {
    const { connection, fileStore, chartIds } = await renderSignedIn();
    connection.setFault('lostRequest');

    await pressButton('Sign out');

    expect(screen.getByText('Back up your charts')).toBeOnTheScreen();
    expect(readRecord(fileStore, chartIds[0])).toBeDefined();
  });

  it('asks first when changes are pending', async () => {
    const { connection } = await renderGuest({ chartCount: 1 });
    await pressButton('Sign in with Google');
    connection.setFault('lostRequest');
    await pressButton('Back up');

    await pressButton('Sign out');

    expect(screen.getByText(/changes to 1 chart are not backed up/)).toBeOnTheScreen();
  });
});

describe('account deletion', () => {
  it('requires the typed word', async () => {
    const { server } = await renderSignedIn();

    await deleteAccount('DELET');

    expect(server.hasAccount(EMAIL)).toBe(true);
  });

  it('stays signed in when no response arrives', async () => {
    const { connection } = await renderSignedIn();
    connection.setFault('lostResponse');

    await deleteAccount();
    expect(screen.getByText(/deletion could not be confirmed/)).toBeOnTheScreen();

    await pressButton('Cancel');
    expect(screen.getByText('2 charts synced')).toBeOnTheScreen();
  });

  it('removes the local copies on request', async () => {
    const { fileStore, chartIds } = await renderSignedIn();
    await deleteAccount();

    await pressButton('Remove local copies');

    expect(chartIds.map((id) => readRecord(fileStore, id))).toEqual([undefined, undefined]);
  });

  it('does not offer to remove charts that were never backed up', async () => {
    await renderGuest({ chartCount: 1 });
    await pressButton('Sign in with Google');
    await pressButton('Not now');

    await deleteAccount();

    expect(screen.getByText('Account deleted')).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: 'Remove local copies' })).toBeNull();
  });
});

describe('conflict sheet', () => {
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
});
