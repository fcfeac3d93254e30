import { residenceScenarios } from '../dev/scenarios/residenceScenarios';
import { SAMPLE_PDF } from '../dev/scenarios/sampleFiles';
import { createFakeServices } from './fakes/createFakeServices';
import { renderApp, restartApp } from './renderApp';
import { openTab, pressButton } from './userActions';

export async function openRequirement(name) {
  await openTab('Path');
  await pressButton(name);
}

/** Starts the app at the requirement named `name`, and returns its services. */
export async function renderRequirement(name, scenario = residenceScenarios.counting) {
  const { services } = await renderApp({ scenario });
  await openRequirement(name);
  return services;
}

export async function pickFile(services, content = SAMPLE_PDF, sourceLabel = 'File') {
  services.setPickedFile(content);
  await pressButton(sourceLabel);
}

/** Starts the app on a new phone that has only the database of `services`. */
export async function restoreFromBackup(services) {
  return restartApp(await createFakeServices({ databaseBytes: services.sqlite.export() }));
}
