import type { AxiosInstance } from 'axios';

import type { DeviceServices } from '../../services/device/deviceServices';
import type { TokenStorage } from '../../services/device/tokenStorage';

/** The extra argument of every thunk and endpoint. */
export interface StoreDependencies {
  apiUrl: string;
  device: DeviceServices;
  httpClient: AxiosInstance;
  /** The device's token storage behind an in-memory cache. */
  tokenStorage: TokenStorage;
}
