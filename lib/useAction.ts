import { useMutation, useQueryClient, type UseMutationOptions } from '@tanstack/react-query';
import { useId } from 'react';

/** A mutation whose `run` ignores a double tap, which can land before its button shows as busy. */
export function useAction<Result, Input = void>(options: UseMutationOptions<Result, Error, Input>) {
  const queryClient = useQueryClient();
  const mutationKey = [useId()];
  const mutation = useMutation({ ...options, mutationKey });
  return {
    ...mutation,
    run: (input: Input) => {
      if (!queryClient.isMutating({ mutationKey })) mutation.mutate(input);
    },
  };
}
