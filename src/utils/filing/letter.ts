import { compareDates, type IsoDate } from '../dates/isoDate';

export interface Letter {
  id: string;
  personId: string;
  receivedOn: IsoDate;
  summary: string;
  replyDeadline: IsoDate | null;
  hasReminder: boolean;
  isAnswered: boolean;
}

export interface UnansweredLetter extends Letter {
  replyDeadline: IsoDate;
}

/** Letters that still need a reply, earliest deadline first. Overdue ones are included. */
export function listUnansweredLetters(letters: readonly Letter[]): UnansweredLetter[] {
  return letters
    .filter(
      (letter): letter is UnansweredLetter => letter.replyDeadline !== null && !letter.isAnswered,
    )
    .sort((first, second) => compareDates(first.replyDeadline, second.replyDeadline));
}
