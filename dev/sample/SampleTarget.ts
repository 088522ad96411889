import type { Clock } from '@ekimae/contract/clock';
import type { ErrorResponse } from '@ekimae/contract/errors';
import axios, { type AxiosError, type AxiosInstance } from 'axios';
import type { Auth } from 'firebase-admin/auth';
import type { Firestore } from 'firebase-admin/firestore';

import type { BackendContext } from '@/functions/src/context';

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

interface LocalServer {
  backend: BackendContext;
  riderApiUrl: string;
  operatorApiUrl: string;
  operatorIdToken: string;
}

function createClient(baseURL: string, headers = {}): AxiosInstance {
  const client = axios.create({ baseURL, headers, proxy: false });
  client.interceptors.response.use(undefined, (error: AxiosError<Partial<ErrorResponse>>) => {
    error.message = error.response?.data.error?.message ?? error.message;
    throw error;
  });
  return client;
}

export function createSampleTarget(server: LocalServer): SampleTarget {
  const { clock, firestore, auth } = server.backend;
  const Authorization = `Bearer ${server.operatorIdToken}`;
  return {
    operator: createClient(server.operatorApiUrl, { Authorization }),
    rider: createClient(server.riderApiUrl),
    clock,
    firestore,
    auth,
  };
}
