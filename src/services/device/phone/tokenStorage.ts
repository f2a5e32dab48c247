import {
  ACCESSIBLE,
  getGenericPassword,
  resetGenericPassword,
  setGenericPassword,
  STORAGE_TYPE,
} from 'react-native-keychain';
import * as v from 'valibot';

import type { CrashReporter } from '../crashReporter';
import type { TokenStorage } from '../tokenStorage';

const service = 'com.chorong.app.session';

const tokensSchema = v.object({
  accessToken: v.string(),
  refreshToken: v.string(),
});

export function createTokenStorage(crashReporter: CrashReporter): TokenStorage {
  return {
    /** An unreadable entry counts as signed out. The next sign-in overwrites it. */
    async loadTokens() {
      try {
        const entry = await getGenericPassword({ service });
        return entry ? v.parse(tokensSchema, JSON.parse(entry.password)) : null;
      } catch (error) {
        crashReporter.recordError(error);
        return null;
      }
    },

    async saveTokens(tokens) {
      const result = await setGenericPassword(
        'session',
        JSON.stringify(tokens),
        {
          service,
          // A backup cannot restore the entry to another device.
          accessible: ACCESSIBLE.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY,
          storage: STORAGE_TYPE.AES_GCM_NO_AUTH,
        },
      );
      if (!result) {
        throw new Error(`The keychain did not store service "${service}".`);
      }
    },

    async clearTokens() {
      await resetGenericPassword({ service });
    },
  };
}
