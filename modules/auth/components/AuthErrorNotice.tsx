import { Notice } from '@/components/Notice';

import { describeAuthError } from '../services/authErrors';

/** Renders nothing without an error. */
export function AuthErrorNotice({ error }: { error: unknown }) {
  if (!error) return null;
  return <Notice isError icon="alert-circle-outline" {...describeAuthError(error)} />;
}
