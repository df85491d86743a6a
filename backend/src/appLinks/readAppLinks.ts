import { z } from 'zod';
import { parseOptionalEnvironment } from '../config.ts';

/** The phone apps that may open this server's invite links. */
export interface AppLinks {
  ios?: { appId: string } | null;
  android?: { packageName: string; certificateFingerprints: string[] } | null;
}

const iosSchema = z.object({
  IOS_APP_ID: z.string().regex(/^[A-Z0-9]{10}\.[\w.-]+$/, 'must be <team id>.<bundle id>'),
});

const fingerprintSchema = z
  .string()
  .regex(/^[0-9A-F]{2}(:[0-9A-F]{2}){31}$/, 'must be 32 colon-separated hexadecimal bytes');

const androidSchema = z.object({
  ANDROID_PACKAGE_NAME: z.string(),
  ANDROID_CERTIFICATE_FINGERPRINTS: z
    .string()
    .transform((list) => list.split(',').map((fingerprint) => fingerprint.trim().toUpperCase()))
    .pipe(z.array(fingerprintSchema)),
});

/** A platform with no variable set is null. Throws a ConfigError when one is missing or invalid. */
export function readAppLinks(environment: NodeJS.ProcessEnv): AppLinks {
  const ios = parseOptionalEnvironment(iosSchema, environment);
  const android = parseOptionalEnvironment(androidSchema, environment);
  return {
    ios: ios && { appId: ios.IOS_APP_ID },
    android: android && {
      packageName: android.ANDROID_PACKAGE_NAME,
      certificateFingerprints: android.ANDROID_CERTIFICATE_FINGERPRINTS,
    },
  };
}
