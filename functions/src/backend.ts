import { BusStore } from './buses/BusStore';
import { ContentStore } from './content/ContentStore';
import type { BackendContext } from './context';
import { RealtimeStore } from './realtime/RealtimeStore';
import { StatusStore } from './status/StatusStore';
import { ReleaseStore } from './timetable/ReleaseStore';

/** The context, plus the stores that an instance keeps in memory and several features read. */
export interface Backend extends BackendContext {
  releases: ReleaseStore;
  realtime: RealtimeStore;
  statuses: StatusStore;
  content: ContentStore;
  buses: BusStore;
}

export function createBackend(context: BackendContext): Backend {
  return {
    ...context,
    releases: new ReleaseStore(context),
    realtime: new RealtimeStore(context),
    statuses: new StatusStore(context),
    content: new ContentStore(context),
    buses: new BusStore(context),
  };
}
