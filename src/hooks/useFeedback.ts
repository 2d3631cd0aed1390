import { createContext } from 'react';

import { useRequiredContext } from './useRequiredContext';

export type DialogOptions = {
  title: string;
  message: string;
  /** Without it the dialog only informs. */
  confirmLabel?: string;
  cancelLabel?: string;
  isDestructive?: boolean;
};

export type Feedback = {
  /** Resolves to true when the user presses the `confirmLabel` button. */
  showDialog: (options: DialogOptions) => Promise<boolean>;
  showError: (error: unknown) => void;
  showToast: (message: string) => void;
};

export const FeedbackContext = createContext<Feedback | null>(null);

export function useFeedback(): Feedback {
  return useRequiredContext(FeedbackContext, 'FeedbackProvider');
}
