import { deleteLetterRow, upsertLetterRow } from '../database/queries/letters';
import type { Letter } from '../filing/letter';
import { removeById, upsertById } from './recordLists';
import type { Runtime } from './runtime';

export function saveLetter({ database, store }: Runtime, letter: Letter): void {
  upsertLetterRow(database, letter);
  store.setState(({ letters }) => ({ letters: upsertById(letters, letter) }));
}

export function deleteLetter({ database, store }: Runtime, letterId: string): void {
  deleteLetterRow(database, letterId);
  store.setState(({ letters }) => ({ letters: removeById(letters, letterId) }));
}
