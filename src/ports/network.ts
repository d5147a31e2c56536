import type { CreateAxiosDefaults } from 'axios';

export interface Network {
  /** The operator's server, with no trailing slash. */
  apiUrl: string;
  /** The native build number, sent with every request. The server can require a minimum. */
  appBuild: number;
  httpAdapter: CreateAxiosDefaults['adapter'];
  /** Reports the present state, then every change, until the returned function is called. */
  watch(listener: (hasInternet: boolean) => void): () => void;
}
