import { createContext, useContext } from 'react';

export const AppRuntimeContext = createContext(null);
export const UserRuntimeContext = createContext(null);

/** Returns the objects that exist with or without a signed-in user. See `createAppRuntime`. */
export function useAppRuntime() {
  return useContext(AppRuntimeContext);
}

/** Returns the injected device services that docs/services.md lists. */
export function useServices() {
  return useAppRuntime().services;
}

/** Returns the signed-in user's long-lived objects. See `createUserRuntime`. */
export function useUserRuntime() {
  return useContext(UserRuntimeContext);
}
