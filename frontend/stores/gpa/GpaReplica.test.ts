import fc from 'fast-check';
import { createFakeServer } from '../../tests/gpa/fakeServer';
import { buildCourse, buildRecord, buildTerm, createId } from '../../tests/gpa/records';
import { startDevice, type TestDevice } from '../../tests/gpa/TestDevice';
import { assertConvergence, stepsArbitrary } from '../../tests/gpa/twoDeviceSimulation';

function addTerm(device: TestDevice, termName: string) {
  return device.replica.applyEdits([{ type: 'add_term', termId: createId(), termName }]);
}

function listTermNames(device: TestDevice) {
  return device.replica.getState().record.terms.map(({ name }) => name);
}

test('random edits, faults and replays on two devices converge with no lost edit', async () => {
  const property = fc.asyncProperty(stepsArbitrary, (steps) => assertConvergence(steps, createFakeServer()));
  await expect(fc.assert(property, { seed: 1, numRuns: 300 })).resolves.toBeUndefined();
});

test("a guest's record survives a restart", async () => {
  const device = await startDevice(null);
  await addTerm(device, 'Fall');

  expect(listTermNames(await device.restart())).toEqual(['Fall']);
});

test('a failed sync keeps the queue through a restart', async () => {
  const device = await startDevice(createFakeServer());
  await addTerm(device, 'Fall');
  await device.sync('request_lost');
  await device.restart();

  expect(device.replica.getState().queue).toHaveLength(1);
});

test('an edit made during a request is sent by the same sync', async () => {
  const server = createFakeServer();
  const sendEdits = jest.fn(server.sendEdits);
  const device = await startDevice({ ...server, sendEdits });
  sendEdits.mockImplementationOnce(async (edits) => {
    await addTerm(device, 'Spring');
    return server.sendEdits(edits);
  });
  await addTerm(device, 'Fall');
  await device.sync();

  expect((await server.fetchRecord()).terms).toHaveLength(2);
});

test('a long queue is sent in batches of 100', async () => {
  const server = createFakeServer();
  const sendEdits = jest.fn(server.sendEdits);
  const device = await startDevice({ ...server, sendEdits });
  await device.replica.applyEdits(Array(150).fill({ type: 'update_settings', settings: { scale: '5.0' } }));
  await device.sync();

  expect(sendEdits.mock.calls.map(([edits]) => edits.length)).toEqual([100, 50]);
});

test('a rejected edit is kept with the names of its term and course', async () => {
  const course = buildCourse('B', 3, { name: 'Calculus' });
  const term = buildTerm([course]);
  const server = createFakeServer(buildRecord([term]));
  const device = await startDevice(server);
  await device.sync();
  await server.sendEdits([{ id: createId(), type: 'delete_term', termId: term.id }]);
  await device.replica.applyEdits([
    { type: 'update_course', termId: term.id, courseId: course.id, course: { grade: 'A' } },
  ]);
  await device.sync();

  expect(device.replica.getState().rejections).toMatchObject([
    { code: 'term_deleted', termName: term.name, courseName: 'Calculus' },
  ]);
});

test('a response that arrives after close writes nothing', async () => {
  const server = createFakeServer(buildRecord([buildTerm([])]));
  const device: TestDevice = await startDevice({
    ...server,
    fetchRecord: () => device.replica.close().then(server.fetchRecord),
  });
  await device.sync();

  expect(device.storedText).toBeNull();
});

test('a failed write is reported and keeps the edit on screen', async () => {
  const device = await startDevice(null);
  device.isStorageFull = true;
  await addTerm(device, 'Fall');

  expect(device.replica.getState().hasWriteFailed).toBe(true);
  expect(listTermNames(device)).toEqual(['Fall']);
});

test('storage format 1 opens with its record and queue', async () => {
  const device = await startDevice(createFakeServer());
  device.storedText = `{"version":1,"hasFetched":true,"rejections":[],
    "base":{"scale":"4.0","terms":[{"id":"a","name":"Fall","order":0,"courses":[]}]},
    "queue":[{"id":"1","type":"add_term","termId":"b","termName":"Spring"}]}`;

  expect(listTermNames(await device.restart())).toEqual(['Fall', 'Spring']);
});

test('an unknown storage format is not overwritten', async () => {
  const device = await startDevice(createFakeServer());
  device.storedText = '{"version":2}';
  await device.restart();
  await device.sync();

  expect(device.replica.getState().loadStatus).toBe('failed');
  expect(device.storedText).toBe('{"version":2}');
});
