declare namespace NodeJS {
  interface ProcessEnv {
    /** Expo inlines the value when it bundles the app. */
    EXPO_PUBLIC_SENTRY_DSN?: string;
    /** Narrows the `any` that expo-modules-core declares. */
    [name: string]: string | undefined;
  }
}
