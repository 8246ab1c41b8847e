import { createContext, useContext } from 'react';

export interface ToastControls {
  showToast: (message: string) => void;
  showErrorToast: (message: string) => void;
  hideToast: () => void;
}

export const ToastContext = createContext<ToastControls | null>(null);

export function useToast(): ToastControls {
  const controls = useContext(ToastContext);
  if (!controls) {
    throw new Error('useToast requires a ToastProvider');
  }
  return controls;
}
