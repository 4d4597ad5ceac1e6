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

/** No screen may use a modal `presentation`: iOS would draw it above sheets and dialogs. */
export const RootStack = memo(function RootStack(): ReactNode {
  return (
    <Stack.Navigator screenOptions={{ headerShown: false }}>
      <Stack.Screen name="Tabs" component={Tabs} />
      <Stack.Screen name="ItemForm" component={ItemFormScreen} />
      <Stack.Screen name="Camera" component={CameraScreen} />
      <Stack.Screen name="ItemDetail" component={ItemDetailScreen} />
      <Stack.Screen
        name="PhotoViewer"
        component={PhotoViewerScreen}
        options={{ animation: 'fade', gestureEnabled: false }}
      />
      <Stack.Screen name="PersonPicker" component={PersonPickerScreen} />
      <Stack.Screen name="PersonDetail" component={PersonDetailScreen} />
      <Stack.Screen name="LinkContact" component={LinkContactScreen} />
      <Stack.Screen name="MergePerson" component={MergePersonScreen} />
    </Stack.Navigator>
  );
});
