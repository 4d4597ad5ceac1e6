import { backup } from './backup';
import { common } from './common';
import { notification } from './notification';
import { ui } from './ui';

export const catalog = {
  backup,
  common,
  notification,
  ui,
} as const;
