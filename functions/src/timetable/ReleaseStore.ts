import type { BackendContext } from '../context';

export class ReleaseStore {
  constructor(private readonly context: BackendContext) {}
}
