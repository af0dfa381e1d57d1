import { createNativeStackNavigator, type NativeStackNavigationOptions } from '@react-navigation/native-stack';

import type { StackRoutes } from '../types/navigation';

export const Stack = createNativeStackNavigator<StackRoutes>();

/** For a flow with a close button. It is not a native modal, which would cover the dialogs and the snackbar. */
export const FLOW_OPTIONS: NativeStackNavigationOptions = { animation: 'slide_from_bottom' };
