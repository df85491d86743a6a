import type { Billing } from './features/pro/billing';

/** Persistent device storage. A write of several entries is not atomic. */
export interface KeyValueStore {
  listKeys(prefix: string): Promise<string[]>;
  /** Returns the values in the order of `keys`, with null for a missing key. */
  readMany(keys: string[]): Promise<(string | null)[]>;
  writeMany(entries: [key: string, value: string][]): Promise<void>;
  removeMany(keys: string[]): Promise<void>;
}

export interface TokenStore {
  /** True when the session is an HttpOnly cookie, which the app can neither read nor write. */
  usesCookie: boolean;
  read(): Promise<string | null>;
  write(token: string | null): Promise<void>;
}

/** Coordinates the copies of the app that share one KeyValueStore: the tabs of a browser. */
export interface TabCoordinator {
  runExclusive<Result>(lockName: string, operation: () => Promise<Result>): Promise<Result>;
  notifyOtherTabs(): void;
  /** Returns the function that unsubscribes. */
  subscribe(listener: () => void): () => void;
}

export type OpenSocket = (url: string, headers: Record<string, string>) => WebSocket;

/** What an entry point hands to the app. */
export interface Services {
  apiUrl: string;
  keyValueStore: KeyValueStore;
  tokenStore: TokenStore;
  tabCoordinator: TabCoordinator;
  openSocket: OpenSocket;
  /** Returns a UUIDv7 that sorts after every earlier one. */
  generateId(): string;
  /** Without it, the paywall says that purchases are unavailable. */
  billing?: Billing;
}
