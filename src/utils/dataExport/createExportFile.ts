import type { AppDatabase } from '../database/database';
import { selectAlertSettingRows } from '../database/queries/alertSettings';
import { selectLatestAnswerRows } from '../database/queries/answers';
import { selectDailyQuestionRows } from '../database/queries/dailyQuestions';
import { selectDismissedStepRows } from '../database/queries/dismissedSteps';
import { selectDocumentRows } from '../database/queries/documents';
import { selectLetterRows } from '../database/queries/letters';
import { selectMissingFileRows } from '../database/queries/missingFiles';
import { selectPassportDetailsRows } from '../database/queries/passportDetails';
import { selectPersonRows } from '../database/queries/people';
import { selectPermitRows } from '../database/queries/permits';
import { selectQuestionProgressRows } from '../database/queries/questionProgress';
import { selectRequirementMarkRows } from '../database/queries/requirementMarks';
import { selectTripRows } from '../database/queries/trips';
import type { FileContent } from '../services/fileServices';
import type { Runtime } from '../store/runtime';
import { EXPORT_FORMAT, EXPORT_VERSION, type DataExport, type ExportRecords } from './exportSchema';

/**
 * Keeps the file under `MAX_EXPORT_BYTES` however long the answer log grows. Mastery and the
 * mistakes deck come from `questionProgress`, which is always complete.
 */
const MAX_ANSWER_COUNT = 80_000;

function selectExportRecords(database: AppDatabase): ExportRecords {
  return {
    people: selectPersonRows(database),
    permits: selectPermitRows(database),
    trips: selectTripRows(database),
    letters: selectLetterRows(database),
    requirementMarks: selectRequirementMarkRows(database),
    dismissedSteps: selectDismissedStepRows(database),
    documents: selectDocumentRows(database),
    missingFiles: selectMissingFileRows(database),
    passportDetails: selectPassportDetailsRows(database),
    alertSettings: selectAlertSettingRows(database),
    questionProgress: selectQuestionProgressRows(database),
    dailyQuestions: selectDailyQuestionRows(database),
    answers: selectLatestAnswerRows(database, MAX_ANSWER_COUNT),
  };
}

export function createExportFile({ database, store }: Runtime): FileContent {
  const { today } = store.getState();
  const dataExport: DataExport = {
    format: EXPORT_FORMAT,
    version: EXPORT_VERSION,
    exportedOn: today,
    records: selectExportRecords(database),
  };
  return {
    name: `passweg-${today}.json`,
    mimeType: 'application/json',
    bytes: new TextEncoder().encode(JSON.stringify(dataExport)),
  };
}
