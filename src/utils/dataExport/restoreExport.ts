import { insertRows, type AppDatabase } from '../database/database';
import { insertTripRows } from '../database/queries/trips';
import { alertSettings } from '../database/schema/alertSettings';
import { documents, missingFiles } from '../database/schema/documents';
import { letters } from '../database/schema/letters';
import { passportDetails } from '../database/schema/passportDetails';
import { dismissedSteps, people } from '../database/schema/people';
import { permits } from '../database/schema/permits';
import { answers, dailyQuestions, questionProgress } from '../database/schema/practice';
import { requirementMarks } from '../database/schema/requirementMarks';
import { trips } from '../database/schema/trips';
import { deleteUnreferencedFiles } from '../store/fileActions';
import { loadRecords } from '../store/records';
import type { Runtime } from '../store/runtime';
import { updateViewPreferences } from '../store/viewPreferences';
import type { DataExport, ExportRecords } from './exportSchema';
import { mergeFileRecords } from './mergeFileRecords';

function replaceRows(transaction: AppDatabase, records: ExportRecords): void {
  // Cascades to every table that has a `person_id`.
  transaction.delete(people).run();
  transaction.delete(trips).run();
  transaction.delete(alertSettings).run();

  insertRows(transaction, people, records.people);
  insertRows(transaction, permits, records.permits);
  insertTripRows(transaction, records.trips);
  insertRows(transaction, letters, records.letters);
  insertRows(transaction, requirementMarks, records.requirementMarks);
  insertRows(transaction, dismissedSteps, records.dismissedSteps);
  insertRows(transaction, documents, records.documents);
  insertRows(transaction, missingFiles, records.missingFiles);
  insertRows(transaction, passportDetails, records.passportDetails);
  insertRows(transaction, alertSettings, records.alertSettings);
  insertRows(transaction, questionProgress, records.questionProgress);
  insertRows(transaction, dailyQuestions, records.dailyQuestions);
  insertRows(transaction, answers, records.answers);
}

/** Replaces all records with those of `dataExport`. Files are deleted only after the commit. */
export async function restoreExport(runtime: Runtime, dataExport: DataExport): Promise<void> {
  const { database, store } = runtime;
  const records = mergeFileRecords(dataExport.records, store.getState());
  database.transaction((transaction) => replaceRows(transaction, records));
  store.setState({ ...loadRecords(database), missingFiles: records.missingFiles });
  updateViewPreferences(runtime, { selectedPersonId: null });
  await deleteUnreferencedFiles(runtime);
}
