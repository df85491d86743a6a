import { z } from 'zod';
import { parseEnvironment } from '../config.ts';

/** The phone apps that may open this server's invite links. */
export interface AppLinks {
  ios?: { appId: string };
  android?: { packageName: string; certificateFingerprints: string[] };
}

const iosSchema = z
  .object({
    IOS_APP_ID: z.string().regex(/^[A-Z0-9]{10}\.[\w.-]+$/, 'must be <team id>.<bundle id>'),
  })
  .transform((variables) => ({ appId: variables.IOS_APP_ID }));

const fingerprintSchema = z
  .string()
  .regex(/^[0-9A-F]{2}(:[0-9A-F]{2}){31}$/, 'must be 32 colon-separated hexadecimal bytes');

const androidSchema = z
  .object({
    ANDROID_PACKAGE_NAME: z.string(),
    ANDROID_CERTIFICATE_FINGERPRINTS: z
      .string()
      .transform((list) => list.split(',').map((fingerprint) => fingerprint.trim().toUpperCase()))
      .pipe(z.array(fingerprintSchema)),
  })
  .transform((variables) => ({
    packageName: variables.ANDROID_PACKAGE_NAME,
    certificateFingerprints: variables.ANDROID_CERTIFICATE_FINGERPRINTS,
  }));

/** Omits a platform with no variable set. Throws a ConfigError when one is missing or invalid. */
export function readAppLinks(environment: NodeJS.ProcessEnv): AppLinks {
  const hasAndroidApp =
    environment.ANDROID_PACKAGE_NAME || environment.ANDROID_CERTIFICATE_FINGERPRINTS;
  return {
    ios: environment.IOS_APP_ID ? parseEnvironment(iosSchema, environment) : undefined,
    android: hasAndroidApp ? parseEnvironment(androidSchema, environment) : undefined,
  };
}
