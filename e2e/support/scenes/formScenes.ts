import type { Scene } from './scene';
import { clickButton, clickControl, fillField, openItem, waitForRole } from './steps';

const openForm = clickButton('Add item');
const choosePersonAndDueDate = [clickControl('radio', /^Maria/), clickControl('radio', '1 week')];
const fillForm = [openForm, fillField('Title', 'Ladder'), ...choosePersonAndDueDate];
const openPicker = [openForm, clickButton('Choose person')];
const openCamera = [openForm, clickButton('Add photo'), clickButton('Take photo')];

export const FORM_SCENES: Scene[] = [
  { name: 'form', steps: [...fillForm, waitForRole('button', 'Save')] },
  {
    name: 'form-money',
    steps: [...openItem('Concert'), clickButton('Edit'), waitForRole('textbox', 'Amount')],
  },
  {
    name: 'form-edit',
    steps: [...openItem('Cordless drill'), clickButton('Edit'), waitForRole('textbox', 'Title')],
  },
  { name: 'form-errors', steps: [openForm, clickButton('Save'), waitForRole('alert')] },
  {
    name: 'form-date-sheet',
    steps: [openForm, clickButton('Pick due date'), waitForRole('dialog')],
  },
  {
    name: 'form-reminder-sheet',
    steps: [...fillForm, clickButton('Reminder'), waitForRole('dialog')],
  },
  {
    name: 'form-currency-sheet',
    steps: [
      openForm,
      clickControl('radio', 'Money'),
      clickButton('Currency'),
      waitForRole('radio', 'Euro'),
    ],
  },
  {
    name: 'form-discard-dialog',
    steps: [openForm, fillField('Title', 'Ladder'), clickButton('Close'), waitForRole('dialog')],
  },
  { name: 'picker', steps: [...openPicker, waitForRole('heading', 'Saved people')] },
  {
    name: 'picker-denied',
    parameters: { contacts: 'denied' },
    steps: [...openPicker, waitForRole('button', 'Open Settings')],
  },
  {
    name: 'picker-no-matches',
    steps: [
      ...openPicker,
      fillField('Search people and contacts', 'Robin'),
      waitForRole('button', 'Add “Robin”'),
    ],
  },
  { name: 'camera', steps: [...openCamera, waitForRole('switch', 'Flash')] },
  {
    name: 'camera-review',
    steps: [
      ...openCamera,
      waitForRole('switch', 'Flash'),
      clickButton('Take photo'),
      waitForRole('button', 'Use photo'),
    ],
  },
  {
    name: 'camera-denied',
    parameters: { camera: 'denied' },
    steps: [...openCamera, waitForRole('heading', 'Camera access is off')],
  },
];
