import { addSamplePerson } from '../../../dev/scenarios/scenario';
import { createFakeRuntime } from '../../../test/dataExportActions';

test('the first person stays first after the clock is set back', async () => {
  const runtime = await createFakeRuntime();
  addSamplePerson(runtime, { name: 'First' });
  runtime.services.setNow(new Date(2027, 0, 1));
  addSamplePerson(runtime, { name: 'Second' });
  expect(runtime.store.getState().people.map(({ name }) => name)).toEqual(['First', 'Second']);
});
