import { listThresholds, type Threshold } from '../eligibility/listThresholds';
import { formatNumber } from '../i18n/formatNumber';
import { t } from '../i18n/i18n';
import { getRequirement, ROUTE_CONDITION_KINDS } from '../requirements/listRequirements';
import { markup, type Markup } from './markup';
import type { StatementInput } from './statementInput';

function renderThreshold({ name, days, requiredDays, isMet }: Threshold): Markup {
  return markup`
    <tr>
      <td class="strong">${t(`residence.thresholds.${name}`)}</td>
      <td class="number">${formatNumber(days)}</td>
      <td class="number muted">${formatNumber(requiredDays)}</td>
      <td class="status">${t(isMet ? 'status.met' : 'status.notMet')}</td>
    </tr>`;
}

export function renderThresholds({ eligibility, residence, route }: StatementInput): Markup {
  const conditionKind = ROUTE_CONDITION_KINDS[route];
  const condition = getRequirement(conditionKind, eligibility);
  const interruptionNote = residence.lastInterruption?.isUnderWay
    ? t('statement.thresholds.interrupted', { date: residence.lastInterruption.startDate })
    : null;
  return markup`
    <section class="unbroken">
      <h2>${t('statement.thresholds.title')}</h2>
      <table>
        <thead>
          <tr>
            <th>${t('statement.columns.requirement')}</th>
            <th class="narrow number">${t('statement.columns.counted')}</th>
            <th class="narrow number">${t('statement.columns.required')}</th>
            <th class="narrow status">${t('statement.columns.status')}</th>
          </tr>
        </thead>
        <tbody>
          ${listThresholds(residence, route).map(renderThreshold)}
          <tr>
            <td class="strong" colspan="3">${t(`residence.thresholds.${conditionKind}`)}</td>
            <td class="status">${t(`status.${condition.status}`)}</td>
          </tr>
        </tbody>
      </table>
      ${interruptionNote && markup`<p class="remark">${interruptionNote}</p>`}
      <p class="footnote">${t('statement.thresholds.note')}</p>
    </section>`;
}
