import type { AppDatabase } from '../database/database';
import { selectAlertSettingRows } from '../database/queries/alertSettings';
import { selectDismissedStepRows } from '../database/queries/dismissedSteps';
import { selectDocumentRows } from '../database/queries/documents';
import { selectLetterRows } from '../database/queries/letters';
import { selectNewsCache } from '../database/queries/news';
import { selectPersonRows } from '../database/queries/people';
import { selectPermitRows } from '../database/queries/permits';
import { selectRequirementMarkRows } from '../database/queries/requirementMarks';
import { selectTripRows } from '../database/queries/trips';
import { loadPassportRecords } from './passportRecords';
import { loadPracticeRecords } from './practiceRecords';

/** Reads the stored records that the app keeps in memory. */
export function loadRecords(database: AppDatabase) {
  return {
    people: selectPersonRows(database),
    permits: selectPermitRows(database),
    trips: selectTripRows(database),
    requirementMarks: selectRequirementMarkRows(database),
    documents: selectDocumentRows(database),
    letters: selectLetterRows(database),
    dismissedSteps: selectDismissedStepRows(database),
    alertSettings: selectAlertSettingRows(database),
    ...loadPracticeRecords(database),
    ...selectNewsCache(database),
    ...loadPassportRecords(database),
  };
}

export type Records = ReturnType<typeof loadRecords>;
