import { useEffect, useEffectEvent, useRef, type RefObject } from 'react';
import { AccessibilityInfo, type LayoutChangeEvent } from 'react-native';
import type { KeyboardAwareScrollViewRef } from 'react-native-keyboard-controller';
import { useReducedMotion } from 'react-native-reanimated';

import { VALIDATED_FIELDS, type ValidatedField } from '@/domain/draftValidation';

import type { ItemForm } from './useItemForm';

type Section = 'top' | 'person' | 'dueDate' | 'details' | 'note';

const SECTIONS_BY_FIELD: Record<ValidatedField, Section> = {
  title: 'top',
  amountText: 'top',
  category: 'top',
  personId: 'person',
  dueOn: 'dueDate',
  reminderKind: 'details',
  borrowedOn: 'details',
  quantityText: 'details',
  note: 'note',
};

interface FirstErrorScroll {
  scrollViewRef: RefObject<KeyboardAwareScrollViewRef | null>;
  /** For the `onLayout` of a direct child of the scroll view. */
  recordLayout: (section: Section, event: LayoutChangeEvent) => void;
}

/** After each refused attempt to save, scrolls to the first error and announces it. */
export function useFirstErrorScroll({ errors, submitCount }: ItemForm): FirstErrorScroll {
  const scrollViewRef = useRef<KeyboardAwareScrollViewRef>(null);
  const offsetsRef = useRef(new Map<Section, number>());
  const isMotionReduced = useReducedMotion();

  const revealFirstError = useEffectEvent(() => {
    for (const field of VALIDATED_FIELDS) {
      const message = errors[field];
      if (message !== undefined) {
        const offset = offsetsRef.current.get(SECTIONS_BY_FIELD[field]) ?? 0;
        scrollViewRef.current?.scrollTo({ y: offset, animated: !isMotionReduced });
        AccessibilityInfo.announceForAccessibility(message);
        return;
      }
    }
  });

  useEffect(() => {
    if (submitCount > 0) {
      revealFirstError();
    }
  }, [submitCount]);

  return {
    scrollViewRef,
    recordLayout(section, event) {
      offsetsRef.current.set(section, event.nativeEvent.layout.y);
    },
  };
}
