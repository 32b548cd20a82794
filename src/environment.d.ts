/** Expo replaces these with their values at build time. */
declare const process: {
  env: { EXPO_PUBLIC_FIREBASE_API_KEY?: string; EXPO_PUBLIC_FIREBASE_PROJECT_ID?: string };
};
