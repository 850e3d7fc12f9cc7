import {sizes} from '../../src/shared/theme';

const CONTROL_ROLES = [
  'button',
  'checkbox',
  'link',
  'menuitem',
  'radio',
  'switch',
  'tab',
];

/** An icon is a private-use character, so it does not match. */
const READABLE_TEXT = /[\p{Letter}\p{Number}]/u;

function isTextInput(element: HTMLElement): boolean {
  return element.matches('input, textarea');
}

/** React sets `onclick` on every element that handles presses. */
function isControl(element: HTMLElement): boolean {
  return isTextInput(element) || element.onclick !== null;
}

function isReachable(element: HTMLElement): boolean {
  return element.checkVisibility() && !element.closest('[aria-hidden="true"]');
}

function checkControl(control: HTMLElement): string[] {
  const {ariaLabel, innerText, offsetHeight, offsetWidth, role} = control;
  const name = ariaLabel ?? innerText;
  const {x, y} = control.getBoundingClientRect();
  const subject = `control ${JSON.stringify(name)} at x=${Math.round(x)} y=${Math.round(y)}`;
  const violations = [];
  if (!isTextInput(control) && !CONTROL_ROLES.includes(role ?? '')) {
    violations.push(`${subject} has role=${role}; expected a control's role`);
  }
  if (!READABLE_TEXT.test(name)) {
    violations.push(`${subject} has no accessible name`);
  }
  if (Math.min(offsetWidth, offsetHeight) < sizes.touchTarget) {
    violations.push(
      `${subject} has size=${offsetWidth}x${offsetHeight}; the minimum is ${sizes.touchTarget}`,
    );
  }
  return violations;
}

/** Describes each control on the page that lacks a role, a name or a full touch target. */
export function listControlViolations(): string[] {
  return [...document.querySelectorAll<HTMLElement>('#root *')]
    .filter(element => isControl(element) && isReachable(element))
    .flatMap(checkControl);
}
