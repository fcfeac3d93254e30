import { createStore } from 'zustand/vanilla';
import { buildTrip } from '../../../test/builders';
import { createFakeWidgetServices } from '../../../test/fakes/createFakeWidgetServices';
import { buildWidgetState } from '../../../test/widgetBuilders';
import { publishWidgetSnapshot } from './publishWidgetSnapshot';

async function publishDuringChange(changes) {
  const services = createFakeWidgetServices();
  const store = createStore(() => buildWidgetState());
  const publication = publishWidgetSnapshot({ services, store });
  store.setState(changes);
  await publication;
  return services.saveWidgetSnapshot.mock.lastCall[0];
}

test('a trip saved during publishing is counted', async () => {
  const { days } = await publishDuringChange({ trips: [buildTrip('2026-03-01', '2026-03-20')] });
  expect(days[0].residence.figure.value).toBe('1,441');
});

test('a person deleted during publishing is not published', async () => {
  expect(await publishDuringChange({ people: [] })).toBeNull();
});
