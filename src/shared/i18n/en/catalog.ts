import { common } from './common';
import { notification } from './notification';

export const catalog = {
  common,
  notification,
} as const;
