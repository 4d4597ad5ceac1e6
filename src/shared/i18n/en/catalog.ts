import { backup } from './backup';
import { common } from './common';
import { notification } from './notification';
import { people } from './people';
import { personPicker } from './personPicker';
import { ui } from './ui';

export const catalog = {
  backup,
  common,
  notification,
  people,
  personPicker,
  ui,
} as const;
