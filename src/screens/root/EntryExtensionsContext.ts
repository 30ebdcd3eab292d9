import { createContext, type ComponentType, type PropsWithChildren } from 'react';

/** Components that an entry point adds to the app's tree. */
export interface EntryExtensions {
  /** Wraps the app, inside the router's safe-area provider. */
  Wrapper?: ComponentType<PropsWithChildren>;
  /** Rendered above every screen, inside the providers. */
  Overlay?: ComponentType;
}

export const EntryExtensionsContext = createContext<EntryExtensions>({});
