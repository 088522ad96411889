import type { BackendContext } from '../context';

export class StatusStore {
  constructor(private readonly context: BackendContext) {}
}
