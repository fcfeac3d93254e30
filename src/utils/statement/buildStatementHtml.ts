import { formatDate } from '../dates/formatDate';
import { i18n, t } from '../i18n/i18n';
import { describeCountingRules } from '../law/describeCountingRules';
import { formatArticle } from '../law/lawArticles';
import { markup, type Markup } from './markup';
import { renderAbsences } from './renderAbsences';
import { renderPermits } from './renderPermits';
import { renderStyles, type EmbeddedFont } from './renderStyles';
import { renderSum } from './renderSum';
import { renderThresholds } from './renderThresholds';
import type { StatementInput } from './statementInput';

function renderFact(label: string, value: string): Markup {
  return markup`<div><dt>${label}</dt><dd>${value}</dd></div>`;
}

/** A missing name leaves a line to fill in by hand. */
function renderHeader({
  eligibility: { profile, today },
  residence,
  route,
}: StatementInput): Markup {
  const { name, birthDate } = profile.person;
  return markup`
    <header>
      <h1>${t('statement.title')}</h1>
      <p class="introduction">${t('statement.note')}</p>
      <dl>
        <div class="name"><dt>${t('statement.facts.name')}</dt><dd>${name}</dd></div>
        ${birthDate && renderFact(t('statement.facts.birthDate'), formatDate(birthDate))}
        ${renderFact(t('statement.facts.arrivalDate'), formatDate(residence.arrivalDate))}
        ${renderFact(t('statement.facts.route'), t(`residence.routes.${route}`))}
        ${renderFact(t('statement.facts.date'), formatDate(today))}
      </dl>
    </header>`;
}

function renderArticles({ route }: StatementInput): Markup {
  const rows = describeCountingRules(route).map(
    ({ title, body, article }) => markup`
      <tr>
        <td class="article">${formatArticle(article)}</td>
        <td><div class="strong">${title}</div><div class="footnote">${body}</div></td>
      </tr>`,
  );
  return markup`
    <section class="unbroken">
      <h2>${t('statement.rules.title')}</h2>
      <table><tbody>${rows}</tbody></table>
      <p class="footnote">${t('statement.rules.source')}</p>
    </section>`;
}

/** A complete HTML document that loads nothing else. Without `fonts` it uses the system's. */
export function buildStatementHtml(input: StatementInput, fonts: readonly EmbeddedFont[]): string {
  return markup`<!DOCTYPE html>
    <html lang="${i18n.language}">
      <head>
        <meta charset="utf-8">
        <meta name="viewport" content="width=device-width, initial-scale=1">
        <title>${t('statement.title')}</title>
        ${renderStyles(fonts, input.eligibility.today)}
      </head>
      <body>
        ${renderHeader(input)}
        ${renderSum(input)}
        ${renderThresholds(input)}
        ${renderPermits(input)}
        ${renderAbsences(input)}
        ${renderArticles(input)}
      </body>
    </html>`.source;
}
