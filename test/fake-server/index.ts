export { createFakeConnection, type FakeConnection, type Fault } from './connection';
export type { FakeRequest } from './messages';
export { createFakeServer, type FakeServer } from './server';
