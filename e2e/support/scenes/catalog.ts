import { FAILURE_SCENES } from './failureScenes';
import { FORM_SCENES } from './formScenes';
import { HOME_SCENES } from './homeScenes';
import { ITEM_DETAIL_SCENES } from './itemDetailScenes';
import { PEOPLE_SCENES } from './peopleScenes';
import type { Scene } from './scene';
import { SETTINGS_SCENES } from './settingsScenes';

/** Each scene gets screenshots, an accessibility test and layout tests. */
export const SCENES: Scene[] = [
  ...HOME_SCENES,
  ...FORM_SCENES,
  ...ITEM_DETAIL_SCENES,
  ...PEOPLE_SCENES,
  ...SETTINGS_SCENES,
  ...FAILURE_SCENES,
];

export function getScene(name: string): Scene {
  const scene = SCENES.find((candidate) => candidate.name === name);
  if (scene === undefined) {
    throw new Error(`SCENES has no scene with name "${name}"`);
  }
  return scene;
}
