import type { Child } from '../../src/services/api/types';
import { test as baseTest } from '../fixtures';
import type { Account } from './accounts';
import { ScreeningFlow } from './screening';

interface ScreeningFixtures {
  guardian: Account;
  /** The guardian's child of 6 years. */
  child: Child;
  flow: ScreeningFlow;
}

export const test = baseTest.extend<ScreeningFixtures>({
  guardian: async ({ seed }, provide) => provide(await seed.createGuardian()),
  child: async ({ seed, guardian }, provide) =>
    provide(await seed.createChild(guardian)),
  flow: ({ phone, t }, provide) => provide(new ScreeningFlow(phone, t)),
});
