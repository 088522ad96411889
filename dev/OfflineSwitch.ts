import { onlineManager } from '@tanstack/react-query';
import { AxiosError } from 'axios';

import type { ApiClient } from '@/services/api/ApiClient';

/** Makes the app behave as it does with no signal, while Metro and the panel stay connected. */
export class OfflineSwitch {
  isOffline = false;

  constructor(api: ApiClient) {
    api.http.interceptors.request.use((config) => {
      if (this.isOffline) throw new AxiosError('Network Error', AxiosError.ERR_NETWORK, config);
      return config;
    });
  }

  setOffline(isOffline: boolean): void {
    this.isOffline = isOffline;
    onlineManager.setOnline(!isOffline);
  }
}
