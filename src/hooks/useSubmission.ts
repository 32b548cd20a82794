import { useMutation } from '@tanstack/react-query';
import { useRef } from 'react';

import { describeError } from '../i18n';
import { logUnexpectedError } from '../model/errors';

interface Submission<Input> {
  /** Ignored while an earlier submission is running. */
  submit: (input: Input) => void;
  isBusy: boolean;
  error: unknown;
  errorMessage: string | undefined;
}

/** Runs a form's action, and keeps its failure for display beside the fields. */
export function useSubmission<Input = void>(
  action: (input: Input) => Promise<unknown>,
): Submission<Input> {
  // `isPending` changes a render later, which is too late for a double tap.
  const isRunningRef = useRef(false);
  const { mutate, isPending, error } = useMutation({
    mutationFn: (input: Input) => action(input),
    onError: logUnexpectedError,
    onSettled: () => void (isRunningRef.current = false),
  });

  function submit(input: Input): void {
    if (isRunningRef.current) return;
    isRunningRef.current = true;
    mutate(input);
  }

  return {
    submit,
    isBusy: isPending,
    error,
    errorMessage: error ? describeError(error) : undefined,
  };
}
