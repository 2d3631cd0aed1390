import { useMutation } from '@tanstack/react-query';
import { useRef } from 'react';

import { useFeedback } from './useFeedback';

export type Action<Input = void> = { run: (input: Input) => void; isPending: boolean };

/** Wraps what a control does. Calls are ignored while one is running, and a failure is shown to the user. */
export function useAction<Input = void>(perform: (input: Input) => Promise<unknown>): Action<Input> {
  const { showError } = useFeedback();
  const isRunningRef = useRef(false);
  const { mutate, isPending } = useMutation({
    mutationFn: (input: Input) => perform(input),
    onError: showError,
    onSettled: () => {
      isRunningRef.current = false;
    },
  });

  function run(input: Input): void {
    if (!isRunningRef.current) {
      isRunningRef.current = true;
      mutate(input);
    }
  }

  return { run, isPending };
}
