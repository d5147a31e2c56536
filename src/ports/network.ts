import type { CreateAxiosDefaults } from 'axios';

export interface Network {
  /** The operator's server, with no trailing slash. */
  apiUrl: string;
  /** The native build number, sent with every request. The server can require a minimum. */
  appBuild: number;
  httpAdapter: CreateAxiosDefaults['adapter'];
  /**
   * Reports the present state, then every change, until the returned function is called. `type`,
   * such as `wifi` or `cellular`, can change while `hasInternet` stays true.
   */
  watch(listener: (hasInternet: boolean, type: string) => void): () => void;
}
