import { nativeBuildVersion } from 'expo-application';

/** Android's `versionCode` or iOS's `CFBundleVersion`. The library reports both as strings. */
export const appBuild = Number.parseInt(nativeBuildVersion ?? '1', 10);
