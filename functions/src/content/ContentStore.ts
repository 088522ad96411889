import type { BackendContext } from '../context';

export class ContentStore {
  constructor(private readonly context: BackendContext) {}
}
