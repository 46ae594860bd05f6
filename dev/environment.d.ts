declare namespace NodeJS {
  interface ProcessEnv {
    EXPO_PUBLIC_API_PORT?: string;
    EXPO_PUBLIC_API_URL?: string;
  }
}
