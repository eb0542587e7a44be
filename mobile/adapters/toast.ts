export interface Toast {
  text: string;
  action?: { label: string; onPress: () => void };
}

export interface ToastAdapter {
  showToast: (toast: Toast) => void;
  dismissToast: () => void;
}

/** Keeps a toast above the footer and the tab bar. */
export const TOAST_BOTTOM_MARGIN = 80;

/** A toast with an action stays long enough to reach it. */
export function getToastDurationMs(toast: Toast): number {
  return toast.action ? 8000 : 3500;
}
