import { createNativeStackNavigator } from '@react-navigation/native-stack';

import type { RouteParams } from './routeParams';

export const Stack = createNativeStackNavigator<RouteParams>();
