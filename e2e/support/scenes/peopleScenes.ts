import type { Scene } from './scene';
import { clickButton, clickControl, fillField, openPerson, waitForRole } from './steps';

const openPeople = clickControl('tab', 'People');
const openManualPersonMenu = [...openPerson('Noor'), clickButton('More')];
const openMerge = [...openManualPersonMenu, clickButton('Merge into…')];

export const PEOPLE_SCENES: Scene[] = [
  { name: 'people', steps: [openPeople, waitForRole('button', /^Maria Lopez/)] },
  {
    name: 'people-empty',
    parameters: { data: 'empty' },
    steps: [openPeople, waitForRole('heading', 'No people yet')],
  },
  { name: 'person', steps: openPerson('Maria Lopez') },
  {
    name: 'person-settle-dialog',
    steps: [
      ...openPerson('Maria Lopez'),
      clickButton(/^Settle up( USD| CHF)?$/),
      waitForRole('dialog'),
    ],
  },
  { name: 'person-menu-sheet', steps: [...openManualPersonMenu, waitForRole('dialog')] },
  {
    name: 'person-rename-dialog',
    steps: [...openManualPersonMenu, clickButton('Rename'), waitForRole('dialog', 'Rename')],
  },
  {
    name: 'person-link',
    steps: [
      ...openManualPersonMenu,
      clickButton('Link to a contact'),
      waitForRole('button', /^Anna Weiss/),
    ],
  },
  { name: 'person-merge', steps: [...openMerge, waitForRole('heading', 'Merge into…')] },
  {
    name: 'person-merge-dialog',
    steps: [
      ...openMerge,
      fillField('Search people', 'Maria'),
      clickButton(/^Maria Lopez/),
      waitForRole('button', 'Merge'),
    ],
  },
];
