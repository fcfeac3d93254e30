import countingYears from '../../../assets/guides/counting-years.md';
import fromBToC from '../../../assets/guides/from-b-to-c.md';
import integration from '../../../assets/guides/integration.md';
import ordinaryRoute from '../../../assets/guides/ordinary-route.md';
import simplifiedRoute from '../../../assets/guides/simplified-route.md';
import { parseGuide, type GuideContent } from './parseGuide';

export type GuideId =
  'ordinaryRoute' | 'countingYears' | 'fromBToC' | 'simplifiedRoute' | 'integration';

export interface Guide extends GuideContent {
  id: GuideId;
}

/** In reading order. */
export const GUIDES: readonly Guide[] = [
  { id: 'ordinaryRoute', ...parseGuide(ordinaryRoute) },
  { id: 'countingYears', ...parseGuide(countingYears) },
  { id: 'fromBToC', ...parseGuide(fromBToC) },
  { id: 'simplifiedRoute', ...parseGuide(simplifiedRoute) },
  { id: 'integration', ...parseGuide(integration) },
];
