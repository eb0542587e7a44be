export interface Toast {
  text: string;
  action?: { label: string; onPress: () => void };
}

export interface ToastAdapter {
  showToast: (toast: Toast) => void;
  dismissToast: () => void;
}

/** A toast with an action stays long enough to reach it. */
export function getToastDurationMs(toast: Toast): number {
  return toast.action ? 8000 : 3500;
}
