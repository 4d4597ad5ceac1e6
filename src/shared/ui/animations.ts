import { FadeInDown, FadeOut } from 'react-native-reanimated';

import { DURATIONS } from '@/shared/theme/metrics';

// Reanimated skips layout animations while the system's Reduce Motion setting is on.
export const FADE_IN_FROM_BELOW = FadeInDown.duration(DURATIONS.enter);
export const FADE_OUT = FadeOut.duration(DURATIONS.exit);
