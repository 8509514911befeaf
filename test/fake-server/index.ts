export { createFakeConnection, type FakeConnection, type Fault } from './connection';
export { createFakeServer, type FakeServer } from './server';
