import {
  useMutation,
  useQueryClient,
  type MutateOptions,
  type UseMutationOptions,
} from '@tanstack/react-query';
import { useId } from 'react';

/** A mutation whose `run` ignores a double tap, which can land before its button shows as busy. */
export function useAction<Result, Input = void>(options: UseMutationOptions<Result, Error, Input>) {
  const queryClient = useQueryClient();
  const mutationKey = [useId()];
  const { mutate, ...mutation } = useMutation({ ...options, mutationKey });
  return {
    ...mutation,
    run: (input: Input, callbacks?: MutateOptions<Result, Error, Input>) => {
      if (!queryClient.isMutating({ mutationKey })) mutate(input, callbacks);
    },
  };
}
