import { documentScenarios } from '../../../dev/scenarios/documentScenarios';
import { SAMPLE_IMAGE, SAMPLE_PDF } from '../../../dev/scenarios/sampleFiles';
import { addSamplePerson } from '../../../dev/scenarios/scenario';
import { createFakeServices } from '../../../test/fakes/createFakeServices';
import { attachDocument } from './documentActions';
import { deleteAllFilesAndKey, reconcileFiles } from './fileActions';
import { replacePassportPhoto } from './passportActions';
import { deletePerson } from './personActions';
import { createRuntime } from './runtime';

let services;
let runtime;

beforeEach(async () => {
  services = await createFakeServices();
  runtime = await createRuntime(services);
  await documentScenarios.evidence(runtime);
});

test('a launch on a locked phone deletes nothing', async () => {
  services.setPhoneLocked(true);
  await reconcileFiles(runtime);
  expect(runtime.store.getState().documents).toHaveLength(3);
  expect(services.storedBytesById.size).toBe(3);
});

test('a directory that cannot be listed is not taken for a restore', async () => {
  services.fileStore.listFileIds.mockRejectedValue(new Error('EPERM'));
  await reconcileFiles(runtime);
  expect(runtime.store.getState().documents).toHaveLength(3);
});

test('a launch deletes a file that no row refers to', async () => {
  await services.fileStore.writeFile('unreferenced', new Uint8Array(1));
  await reconcileFiles(runtime);
  expect(services.storedBytesById.has('unreferenced')).toBe(false);
});

test('deleting a person deletes their files and nobody else’s', async () => {
  const expectedFileIds = await services.fileStore.listFileIds();
  const { id } = addSamplePerson(runtime, {});
  await attachDocument(runtime, id, 'cleanRecord', SAMPLE_PDF);
  await replacePassportPhoto(runtime, { personId: id, name: '' }, SAMPLE_IMAGE);
  await deletePerson(runtime, id);
  expect(await services.fileStore.listFileIds()).toEqual(expectedFileIds);
});

test('deleteAllFilesAndKey leaves no file, temporary copy or key', async () => {
  await services.temporaryFiles.writeFile(SAMPLE_PDF);
  await deleteAllFilesAndKey(runtime);
  expect([...services.storedBytesById, ...services.temporaryFilesByUri]).toEqual([]);
  expect(await services.keyStore.getKey()).toBeNull();
});
