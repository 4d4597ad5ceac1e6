import { backup } from './backup';
import { common } from './common';
import { notification } from './notification';

export const catalog = {
  backup,
  common,
  notification,
} as const;
