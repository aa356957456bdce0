import Toast from 'react-native-toast-message';

/** Each name is a key in the `toast` section of the catalogs. */
export type ToastName =
  'saveFailed' | 'shareFailed' | 'eraseFailed' | 'zeroBesideWinner' | 'pointsLimit';

/** Replaces the visible toast, if any. ToastHost renders it. */
export function showToast(name: ToastName): void {
  Toast.show({ type: 'message', props: { name } });
}
