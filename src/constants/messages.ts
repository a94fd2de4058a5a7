export const OFFLINE_SEARCH_MESSAGE = "You're offline. Searching needs a connection.";
