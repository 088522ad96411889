import { useMutation } from '@tanstack/react-query';

import { useServices } from '@/hooks/useServices';
import type { Services } from '@/services/Services';

/** Runs a function of the auth services, one call at a time, and reports its progress and error. */
export function useAuthMutation<Input>(
  run: (services: Services, input: Input) => Promise<unknown>,
  onSuccess?: () => void,
) {
  const services = useServices();
  // The input can hold a password, so it is dropped together with the screen.
  const mutation = useMutation({ mutationFn: (input: Input) => run(services, input), gcTime: 0 });
  const submit = (input: Input) => {
    if (!mutation.isPending) mutation.mutate(input, { onSuccess });
  };
  return { ...mutation, submit };
}
