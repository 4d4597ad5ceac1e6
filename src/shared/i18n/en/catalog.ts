import { backup } from './backup';
import { common } from './common';
import { currency } from './currency';
import { home } from './home';
import { item } from './item';
import { itemDetail } from './itemDetail';
import { itemForm } from './itemForm';
import { loadFailure } from './loadFailure';
import { notification } from './notification';
import { people } from './people';
import { personPicker } from './personPicker';
import { photo } from './photo';
import { settings } from './settings';
import { ui } from './ui';

export const catalog = {
  backup,
  common,
  currency,
  home,
  item,
  itemDetail,
  itemForm,
  loadFailure,
  notification,
  people,
  personPicker,
  photo,
  settings,
  ui,
} as const;
