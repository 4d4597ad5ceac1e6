declare namespace NodeJS {
  interface ProcessEnv {
    /** Expo inlines the value when it bundles the app. */
    EXPO_PUBLIC_SENTRY_DSN?: string;
  }
}
