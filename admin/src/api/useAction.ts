import { useMutation, useQueryClient, type UseMutationResult } from '@tanstack/react-query';

export type Action<Input, Result = unknown> = UseMutationResult<Result, Error, Input>;

/**
 * An administrator's action. It refetches everything on screen afterwards, also after a refusal,
 * which usually means that a colleague changed the record.
 */
export function useAction<Input, Result>(
  sendRequest: (input: Input) => Promise<{ data: Result }>,
): Action<Input, Result> {
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: async (input: Input) => (await sendRequest(input)).data,
    onSettled: () => queryClient.invalidateQueries(),
  });
}
