import type { BackendContext } from '../context';

export class RealtimeStore {
  constructor(private readonly context: BackendContext) {}
}
