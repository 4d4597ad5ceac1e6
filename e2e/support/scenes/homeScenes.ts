import type { Scene } from './scene';
import { clickButton, fillField, waitForRole } from './steps';

export const HOME_SCENES: Scene[] = [
  { name: 'home', steps: [waitForRole('button', /^Cordless drill/)] },
  {
    name: 'home-empty',
    parameters: { data: 'empty' },
    steps: [waitForRole('heading', 'Nothing tracked yet')],
  },
  {
    name: 'home-notifications-denied',
    parameters: { notifications: 'denied' },
    steps: [waitForRole('button', 'Open Settings')],
  },
  { name: 'home-status-sheet', steps: [clickButton('Status filter'), waitForRole('dialog')] },
  {
    name: 'home-search',
    steps: [
      clickButton('Search'),
      fillField('Search items', 'maria'),
      waitForRole('button', 'Clear search'),
    ],
  },
  {
    name: 'home-no-matches',
    steps: [
      clickButton('Search'),
      fillField('Search items', 'jacket'),
      waitForRole('heading', 'Nothing here.'),
    ],
  },
];
