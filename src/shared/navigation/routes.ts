import { type NavigatorScreenParams, useNavigation } from '@react-navigation/native';
import type {
  NativeStackNavigationProp,
  NativeStackScreenProps,
} from '@react-navigation/native-stack';

import type { Direction } from '@/domain/item';

export type TabParamList = {
  Home: undefined;
  People: undefined;
  Settings: undefined;
};

export type RootStackParamList = {
  Tabs: NavigatorScreenParams<TabParamList> | undefined;
  /** `itemId` edits that item. `sourceItemId`, `personId` and `direction` prefill a new one. */
  ItemForm: {
    itemId?: string;
    sourceItemId?: string;
    personId?: string;
    direction?: Direction;
    /** The cache file that the Camera screen returns. */
    capturedPhotoUri?: string;
  };
  Camera: undefined;
  ItemDetail: { itemId: string };
  PhotoViewer: { itemId: string };
  PersonPicker: { direction: Direction };
  PersonDetail: { personId: string };
  LinkContact: { personId: string };
  MergePerson: { personId: string };
};

export type RootScreenProps<RouteName extends keyof RootStackParamList> = NativeStackScreenProps<
  RootStackParamList,
  RouteName
>;

/** Usable in tab screens too: React Navigation passes stack actions up to the root stack. */
export function useRootNavigation(): NativeStackNavigationProp<RootStackParamList> {
  return useNavigation<NativeStackNavigationProp<RootStackParamList>>();
}
