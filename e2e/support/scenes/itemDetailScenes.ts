import type { Scene } from './scene';
import { clickButton, openItem, waitForRole } from './steps';

export const ITEM_DETAIL_SCENES: Scene[] = [
  { name: 'item', steps: openItem('Folding chairs') },
  { name: 'item-overdue-with-photo', steps: openItem('Cordless drill') },
  { name: 'item-money', steps: openItem('Concert') },
  {
    name: 'item-returned',
    steps: [...openItem('Concert'), clickButton('Mark returned'), waitForRole('button', 'Undo')],
  },
  {
    name: 'item-partial-return-sheet',
    steps: [...openItem('Folding chairs'), clickButton('Part return'), waitForRole('dialog')],
  },
  {
    name: 'item-partial-payment-sheet',
    steps: [...openItem('Concert'), clickButton('Part return'), waitForRole('dialog')],
  },
  {
    name: 'item-extend-sheet',
    steps: [...openItem('Folding chairs'), clickButton('Extend'), waitForRole('dialog')],
  },
  {
    name: 'item-delete-dialog',
    steps: [...openItem('Folding chairs'), clickButton('Delete'), waitForRole('dialog')],
  },
  {
    name: 'photo-viewer',
    steps: [
      ...openItem('Cordless drill'),
      clickButton('View photo'),
      waitForRole('button', 'Close'),
    ],
  },
];
