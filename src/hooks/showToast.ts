import Toast from 'react-native-toast-message';

import type { Catalog } from '../i18n/en';

export type ToastName = keyof Catalog['toast'];

/** Replaces the visible toast, if any. ToastHost renders it. */
export function showToast(name: ToastName): void {
  Toast.show({ type: 'message', props: { name } });
}
