import { ALERT_TYPES } from '../../src/utils/alerts/alertSetting';
import { updateAlertSetting } from '../../src/utils/store/alertActions';
import type { Runtime } from '../../src/utils/store/runtime';
import { filingScenarios } from './filingScenarios';
import { COUNTING_PERSON } from './residenceScenarios';
import { addSamplePerson } from './scenario';

export const alertScenarios = {
  /** Every alert is on. The first person has a permit to extend, and the second a letter to answer. */
  alerts(runtime: Runtime) {
    addSamplePerson(runtime, COUNTING_PERSON);
    filingScenarios.filed(runtime);
    for (const type of ALERT_TYPES) updateAlertSetting(runtime, type, { isEnabled: true });
  },
};
