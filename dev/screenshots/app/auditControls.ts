import { MIN_TOUCH_SIZE } from '@/theme/layout';

const CONTROL_SELECTOR =
  'input, [tabindex="0"], [role=button], [role=tab], [role=radio], [role=switch]';
/** A slider, such as the calendar's month header, is one element with its own actions. */
const EXCLUDED_ANCESTOR_SELECTOR = '[aria-hidden=true], [role=slider]';

function listFaults(control: HTMLElement): string[] {
  const name = control.ariaLabel ?? control.innerText.trim();
  const { offsetWidth: width, offsetHeight: height } = control;
  const faults = [];
  if (!name) faults.push('has no label');
  if (!control.role && !(control instanceof HTMLInputElement)) faults.push('has no role');
  if (Math.min(width, height) < MIN_TOUCH_SIZE) faults.push(`measures ${width} × ${height} dp`);
  return faults.map((fault) => `The control "${name || control.outerHTML}" ${fault}.`);
}

/** Describes each reachable control that lacks a role, a label or the minimum target size. */
export function auditControls(): string[] {
  return [...document.querySelectorAll<HTMLElement>(CONTROL_SELECTOR)]
    .filter((control) => control.offsetHeight > 0 && !control.closest(EXCLUDED_ANCESTOR_SELECTOR))
    .flatMap(listFaults);
}
