import type { Page } from '@playwright/test';

import type { Step } from './scene';

type Role = Parameters<Page['getByRole']>[0];

export function clickControl(role: Role, name: string | RegExp): Step {
  return (page) => page.getByRole(role, { name, exact: true }).click();
}

export function clickButton(name: string | RegExp): Step {
  return clickControl('button', name);
}

export function fillField(name: string, text: string): Step {
  return (page) => page.getByRole('textbox', { name, exact: true }).fill(text);
}

export function waitForRole(role: Role, name?: string | RegExp): Step {
  return (page) => page.getByRole(role, { name, exact: true }).first().waitFor();
}

/** Searches first, because a list does not mount the rows that are far below the screen. */
export function openItem(searchText: string): Step[] {
  return [
    clickButton('Search'),
    fillField('Search items', searchText),
    clickButton(new RegExp(searchText)),
    waitForRole('button', 'Mark returned'),
  ];
}

export function openPerson(name: string): Step[] {
  return [
    clickControl('tab', 'People'),
    fillField('Search people', name),
    clickButton(new RegExp(`^${name}`)),
    waitForRole('button', 'More'),
  ];
}
