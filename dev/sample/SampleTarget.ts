import type { Clock } from '@ekimae/contract/clock';
import type { AxiosInstance } from 'axios';
import type { Auth } from 'firebase-admin/auth';
import type { Firestore } from 'firebase-admin/firestore';

/** The local backend that sample data is published to. */
export interface SampleTarget {
  /** A client of operatorApi with the operator role. It rejects with the server's error message. */
  operator: AxiosInstance;
  /** An anonymous client of riderApi. It rejects with the server's error message. */
  rider: AxiosInstance;
  /** The backend's clock. Sample dates are relative to it. */
  clock: Clock;
  /** Admin access, for data that no operator endpoint writes. */
  firestore: Firestore;
  /** Backends that run at the same time share one set of users. */
  auth: Auth;
}
