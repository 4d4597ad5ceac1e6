import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { memo, type ReactNode } from 'react';

import { CameraScreen } from '@/features/items/screens/CameraScreen';
import { ItemDetailScreen } from '@/features/items/screens/ItemDetailScreen';
import { ItemFormScreen } from '@/features/items/screens/ItemFormScreen';
import { PhotoViewerScreen } from '@/features/items/screens/PhotoViewerScreen';
import { LinkContactScreen } from '@/features/people/screens/LinkContactScreen';
import { MergePersonScreen } from '@/features/people/screens/MergePersonScreen';
import { PersonDetailScreen } from '@/features/people/screens/PersonDetailScreen';
import { PersonPickerScreen } from '@/features/people/screens/PersonPickerScreen';
import type { RootStackParamList } from '@/shared/navigation/routes';

import { Tabs } from './Tabs';

const Stack = createNativeStackNavigator<RootStackParamList>();

/**
 * No screen may use a modal `presentation`: iOS would draw it above sheets and dialogs.
 * With Metro's inline requires, `getComponent` defers a screen's modules until it opens.
 */
export const RootStack = memo(function RootStack(): ReactNode {
  return (
    <Stack.Navigator screenOptions={{ headerShown: false }}>
      <Stack.Screen name="Tabs" component={Tabs} />
      <Stack.Screen name="ItemForm" getComponent={() => ItemFormScreen} />
      <Stack.Screen name="Camera" getComponent={() => CameraScreen} />
      <Stack.Screen name="ItemDetail" getComponent={() => ItemDetailScreen} />
      <Stack.Screen
        name="PhotoViewer"
        getComponent={() => PhotoViewerScreen}
        options={{ animation: 'fade', gestureEnabled: false }}
      />
      <Stack.Screen name="PersonPicker" getComponent={() => PersonPickerScreen} />
      <Stack.Screen
        name="PersonDetail"
        getComponent={() => PersonDetailScreen}
        // From iOS 26, a swipe anywhere goes back, which would take over a row's swipe to return.
        options={{ fullScreenGestureEnabled: false }}
      />
      <Stack.Screen name="LinkContact" getComponent={() => LinkContactScreen} />
      <Stack.Screen name="MergePerson" getComponent={() => MergePersonScreen} />
    </Stack.Navigator>
  );
});
