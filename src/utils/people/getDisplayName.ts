import { t } from '../i18n/i18n';
import type { Person } from './person';

/** Without a name, the first of `people` is "Me" and the second "Partner". */
export function getDisplayName(person: Person, people: readonly Person[]): string {
  return person.name ?? t(person.id === people[0]?.id ? 'people.me' : 'people.partner');
}
