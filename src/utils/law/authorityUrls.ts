import type { NaturalisationRoute } from '../people/person';

const SEM_BASE_URL =
  'https://www.sem.admin.ch/sem/en/home/integration-einbuergerung/schweizer-werden';

/** The State Secretariat for Migration's page on each route. */
export const SEM_ROUTE_URLS: Record<NaturalisationRoute, string> = {
  ordinary: `${SEM_BASE_URL}/ordentlich.html`,
  simplified: `${SEM_BASE_URL}/verheiratet.html`,
};
