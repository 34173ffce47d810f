// The stack that every screen is pushed on. Screens draw their own headers.
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import type { Routes } from '../types/routes';

export const Stack = createNativeStackNavigator<Routes>();

export const STACK_OPTIONS = { headerShown: false };
