import { SAMPLE_PDF } from '../../dev/scenarios/sampleFiles';
import { pressButton } from '../e2e/browserTest';
import { chooseFile } from '../e2e/chooseFile';
import { captureScreen } from './captureScreen';

const EMPTY_URL = '/requirements/languageWritten?scenario=counting';
const EVIDENCE_URL = '/requirements/languageWritten?scenario=evidence';

const attachPdf = (page) => chooseFile(page, 'File', SAMPLE_PDF);
const openImage = (page) => pressButton(page, 'Course confirmation');

captureScreen('evidence', EVIDENCE_URL);
captureScreen('evidence-expired', '/requirements/cleanRecord?scenario=evidence');
captureScreen('evidence-busy', `${EMPTY_URL}&files=slow`, attachPdf);
captureScreen('evidence-disk-full', `${EMPTY_URL}&files=diskFull`, attachPdf);
captureScreen('evidence-camera-denied', `${EMPTY_URL}&camera=denied`, (page) =>
  pressButton(page, 'Camera'),
);
captureScreen('evidence-mark-met', EMPTY_URL, async (page) => {
  await attachPdf(page);
  await pressButton(page, 'Save');
});
captureScreen('evidence-restored', '/?scenario=restoredFromBackup');

captureScreen('document-image', EVIDENCE_URL, openImage);
captureScreen('document-image-zoomed', EVIDENCE_URL, async (page) => {
  await openImage(page);
  await page.getByLabel('Course confirmation.png').dblclick();
});
captureScreen('document-pdf', EVIDENCE_URL, (page) => pressButton(page, 'Language certificate'));
captureScreen('document-loading', `${EVIDENCE_URL}&files=slow`, openImage);
captureScreen('document-locked', `${EVIDENCE_URL}&files=locked`, openImage);
captureScreen(
  'document-altered',
  '/requirements/languageWritten?scenario=alteredEvidence',
  openImage,
);
captureScreen('document-form', EMPTY_URL, attachPdf);
