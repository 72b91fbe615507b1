import type { GpaRecord } from '../../utils/gpa/types';
import { getSentBodies, server } from '../renderApp';
import { createFakeServer } from './fakeServer';

/** Answers the app's `/gpa/terms` requests from an in-memory record, and returns that record's server. */
export function mockGpaApi(record?: GpaRecord) {
  const gpaServer = createFakeServer(record);
  server.onGet('/gpa/terms').reply(async () => [200, await gpaServer.fetchRecord()]);
  server.onPut('/gpa/terms').reply(async ({ data }) => [200, await gpaServer.sendEdits(JSON.parse(data).operations)]);
  return gpaServer;
}

export function getSentEdits() {
  return getSentBodies('put', '/gpa/terms').flatMap((body) => body.operations);
}
