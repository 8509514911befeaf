import { act, fireEvent, screen } from '@testing-library/react-native';

import { readRecord } from '@/test/chart-records';
import { createFakeServices } from '@/test/fake-services';
import { EMAIL, pressButton, renderGuest } from '@/test/render-account';
import { renderApp } from '@/test/render-app';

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
  expect(screen.getByText(/No connection/)).toBeOnTheScreen();
});

it('counts a refused chart apart from those waiting to sync', async () => {
  const { connection } = await renderGuest({ chartCount: 1 });
  await pressButton('Sign in with Google');
  connection.setFault(({ method }) => (method === 'PUT' ? { status: 413 } : undefined));

  await pressButton('Back up');

  expect(screen.getByText('1 chart could not sync')).toBeOnTheScreen();
  expect(screen.queryByText(/waiting to sync/)).toBeNull();
});

describe('sign-out', () => {
  it('works offline and keeps the charts', async () => {
    const { connection, fileStore, chartIds } = await renderSignedIn();
    connection.setFault('lostRequest');

    await pressButton('Sign out');

    expect(screen.getByText('Back up your charts')).toBeOnTheScreen();
    expect(readRecord(fileStore, chartIds[0])).toBeDefined();
  });

  it('makes the confirmation of a chart deletion say that the backup stays', async () => {
    await renderSignedIn();
    await pressButton('Sign out');
    await pressButton('Back');

    fireEvent(screen.getAllByRole('button', { name: /^Test chart/ })[0], 'longPress');
    await pressButton('Delete');

    expect(screen.getByText(/backup of it stays/)).toBeOnTheScreen();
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

  it.each([
    ['lostResponse', /could not be confirmed.*Check your connection/],
    [{ status: 500 }, /could not be confirmed.*in a few minutes/],
  ])('stays signed in after the failure %j', async (fault, expectedMessage) => {
    const { connection } = await renderSignedIn();
    connection.setFault(fault);

    await deleteAccount();
    expect(screen.getByText(expectedMessage)).toBeOnTheScreen();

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
