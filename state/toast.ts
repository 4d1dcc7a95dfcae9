import { create } from 'zustand';

type Toast = { message: string; kind: 'success' | 'error' };

export const useToast = create<{ toast: Toast | null }>(() => ({ toast: null }));

export function showToast(message: string, kind: Toast['kind'] = 'success') {
  useToast.setState({ toast: { message, kind } });
}

export function hideToast() {
  useToast.setState({ toast: null });
}
