import { useMutation, useQueryClient } from '@tanstack/react-query';

/** The prefix of every admin query key. */
export const ADMIN_KEY = 'admin';

/**
 * A mutation after which the admin queries reload. One action changes several of them, such as a list, the city's
 * counts and the audit log, and a refusal often means that another admin acted first.
 */
export function useAdminMutation(mutationOptions) {
  const queryClient = useQueryClient();
  return useMutation({
    onSettled: async (_data, error) => {
      const refetch = queryClient.invalidateQueries({ queryKey: [ADMIN_KEY] });
      // Staying pending until the reload ends keeps the same action from being offered again.
      if (!error) await refetch;
    },
    ...mutationOptions,
  });
}
