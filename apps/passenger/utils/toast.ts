// Short notices that need no answer.
import Toast from 'react-native-toast-message';
import { failureText } from './failures';

export const toastDone = (text: string): void =>
  Toast.show({ type: 'success', text1: text });

/** One that leads somewhere when she taps it. */
export const toastLeading = (text: string, onTap: () => void): void =>
  Toast.show({ type: 'success', text1: text, props: { onTap } });

export const toastProblem = (text: string): void =>
  Toast.show({ type: 'error', text1: text });

export const toastFailure = (error: unknown): void =>
  toastProblem(failureText(error));
