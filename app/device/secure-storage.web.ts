import type { StateStorage } from 'zustand/middleware';

/** A browser has no keychain. Its storage is private to the origin. */
export const secureStorage: StateStorage = localStorage;
