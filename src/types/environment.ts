/** The subset of expo-secure-store that holds the session token. */
export type TokenStorage = {
  getItemAsync(key: string): Promise<string | null>;
  setItemAsync(key: string, value: string): Promise<void>;
  deleteItemAsync(key: string): Promise<void>;
};

/** The dependencies that an entry point passes to the app. */
export type Environment = {
  apiUrl: string;
  tokenStorage: TokenStorage;
};
