import type { AlertTarget, TimedAlert } from '../../src/utils/alerts/alert';
import { toClockTime } from '../../src/utils/dates/clockTime';
import { formatDate } from '../../src/utils/dates/formatDate';
import { toLocalDate } from '../../src/utils/dates/localDate';

const PANEL_CSS = `
  #alert-panel {
    position: fixed; top: 16px; right: 16px; width: 270px; max-height: calc(100vh - 32px);
    display: grid; gap: 8px; overflow-y: auto; color-scheme: light dark;
  }
  #alert-panel button {
    display: grid; gap: 2px; padding: 12px; border: 0; border-radius: 16px; cursor: pointer;
    background: Canvas; font: 13px/18px system-ui; text-align: left; white-space: pre-line;
  }
  @media (max-width: 999px) { #alert-panel { display: none } }
`;

function createTextElement(tagName: string, textContent: string): HTMLElement {
  return Object.assign(document.createElement(tagName), { textContent });
}

/** Lists alerts beside the phone in a wide window. Returns the function that renders the list. */
export function createAlertPanel(onTap: (target: AlertTarget) => void) {
  const panel = document.createElement('aside');
  panel.id = 'alert-panel';
  panel.ariaLabel = 'Scheduled alerts';
  document.head.append(createTextElement('style', PANEL_CSS));
  document.body.append(panel);

  function createAlertButton({ title, body, target, triggerAt }: TimedAlert): HTMLElement {
    const button = document.createElement('button');
    const triggerText = `${formatDate(toLocalDate(triggerAt))}, ${toClockTime(triggerAt)}`;
    button.append(
      createTextElement('small', `Scheduled for ${triggerText}`),
      createTextElement('strong', title),
      createTextElement('span', body),
    );
    button.addEventListener('click', () => onTap(target));
    return button;
  }

  return function renderAlerts(alerts: Iterable<TimedAlert>) {
    const sortedAlerts = [...alerts].sort(
      (first, second) => first.triggerAt.getTime() - second.triggerAt.getTime(),
    );
    panel.replaceChildren(...sortedAlerts.map(createAlertButton));
  };
}
