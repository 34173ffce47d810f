// Short notices that need no answer.
import Toast from 'react-native-toast-message';
import { failureText } from './failures';

export const toastDone = (text: string): void =>
  Toast.show({ type: 'success', text1: text });

export const toastFailure = (error: unknown): void =>
  Toast.show({ type: 'error', text1: failureText(error) });
