import { addLongHistory } from './addLongHistory';
import { alertScenarios } from './alertScenarios';
import { documentScenarios } from './documentScenarios';
import { eligibilityScenarios } from './eligibilityScenarios';
import { filingScenarios } from './filingScenarios';
import { newsScenarios } from './newsScenarios';
import { practiceScenarios } from './practiceScenarios';
import { residenceScenarios } from './residenceScenarios';
import type { Scenario } from './scenario';

const SCENARIOS: Record<string, Scenario> = {
  ...residenceScenarios,
  ...eligibilityScenarios,
  ...filingScenarios,
  ...documentScenarios,
  ...practiceScenarios,
  ...newsScenarios,
  ...alertScenarios,
  longHistory: addLongHistory,
  tenfoldHistory: (runtime) => addLongHistory(runtime, 10),
};

export function getScenario(name: string): Scenario {
  const scenario = SCENARIOS[name];
  if (!scenario) {
    throw new Error(
      `Unknown scenario "${name}". Expected one of: ${Object.keys(SCENARIOS).join(', ')}`,
    );
  }
  return scenario;
}
