import { attachDocument, saveDocument } from '../../src/utils/store/documentActions';
import { deleteAllFilesAndKey } from '../../src/utils/store/fileActions';
import { replacePassportPhoto } from '../../src/utils/store/passportActions';
import { updateRequirementMark } from '../../src/utils/store/requirementActions';
import type { Runtime } from '../../src/utils/store/runtime';
import { COUNTING_PERSON } from './residenceScenarios';
import { SAMPLE_IMAGE, SAMPLE_PDF } from './sampleFiles';
import { addSamplePerson } from './scenario';

const SAMPLE_DOCUMENTS = [
  ['languageWritten', SAMPLE_PDF, null],
  ['languageWritten', SAMPLE_IMAGE, '2027-01-29'],
  ['cleanRecord', { ...SAMPLE_PDF, name: 'Debt register extract.pdf' }, '2026-12-31'],
] as const;

async function addPersonWithEvidence(runtime: Runtime) {
  const person = addSamplePerson(runtime, COUNTING_PERSON);
  updateRequirementMark(runtime, person.id, 'languageWritten', { status: 'met' });
  for (const [kind, content, expiresOn] of SAMPLE_DOCUMENTS) {
    const document = await attachDocument(runtime, person.id, kind, content);
    saveDocument(runtime, { ...document, expiresOn, addedOn: '2026-11-02' });
  }
  return person;
}

export const documentScenarios = {
  evidence: addPersonWithEvidence,
  async alteredEvidence(runtime: Runtime) {
    await addPersonWithEvidence(runtime);
    const { fileStore } = runtime.services;
    for (const fileId of await fileStore.listFileIds()) {
      const sealedBytes = await fileStore.readFile(fileId);
      await fileStore.writeFile(fileId, sealedBytes.slice(0, -1));
    }
  },
  async restoredFromBackup(runtime: Runtime) {
    const { id } = await addPersonWithEvidence(runtime);
    const details = { personId: id, name: '', photoId: null, photoMimeType: null };
    await replacePassportPhoto(runtime, details, SAMPLE_IMAGE);
    await deleteAllFilesAndKey(runtime);
  },
};
