import { createContext, use, useEffect, useState, type ReactElement, type ReactNode } from 'react';

import { Toast, type ToastKind } from '@/components/Toast';
import { DURATION_MS } from '@/constants/motion';

const READING_MS_PER_CHARACTER = 60;

interface ToastApi {
  showToast: (message: string, kind?: ToastKind) => void;
  hideToast: () => void;
}

const ToastContext = createContext<ToastApi | null>(null);

export function ToastProvider({ children }: { children: ReactNode }): ReactElement {
  const [toast, setToast] = useState<{ id: number; message: string; kind: ToastKind } | null>(null);
  const [api] = useState<ToastApi>(() => ({
    showToast: (message, kind = 'success') => setToast((previous) => ({ id: (previous?.id ?? 0) + 1, message, kind })),
    hideToast: () => setToast(null),
  }));

  useEffect(() => {
    if (!toast) return;
    const durationMs = Math.max(DURATION_MS.toast, toast.message.length * READING_MS_PER_CHARACTER);
    const timer = setTimeout(() => setToast(null), durationMs);
    return () => clearTimeout(timer);
  }, [toast]);

  return (
    <ToastContext value={api}>
      {children}
      {toast && <Toast key={toast.id} message={toast.message} kind={toast.kind} onDismiss={api.hideToast} />}
    </ToastContext>
  );
}

export function useToast(): ToastApi {
  const api = use(ToastContext);
  if (!api) throw new Error('useToast requires a ToastProvider ancestor');
  return api;
}
