import type { Category } from '@/domain/item';
import type { TintName } from '@/shared/theme/colors';

import type { IconName } from './Icon';

export const CATEGORY_STYLES: Record<Category, { icon: IconName; tint: TintName }> = {
  clothing: { icon: 'shirt-outline', tint: 'rose' },
  electronics: { icon: 'laptop-outline', tint: 'blue' },
  books: { icon: 'book-outline', tint: 'indigo' },
  tools: { icon: 'construct-outline', tint: 'amber' },
  sports: { icon: 'basketball-outline', tint: 'cyan' },
  games: { icon: 'game-controller-outline', tint: 'purple' },
  transport: { icon: 'bicycle-outline', tint: 'blue' },
  money: { icon: 'cash-outline', tint: 'green' },
  home: { icon: 'home-outline', tint: 'rose' },
};
