import { useEffect, useState, useSyncExternalStore } from 'react';
import { v4 as createUuid } from 'uuid';

import { reduceScreening } from '../../../domain/screening/machine';
import {
  createScreeningState,
  type Interruption,
  type ScreeningEnvironment,
  type ScreeningEvent,
  type ScreeningState,
} from '../../../domain/screening/state';

const TICK_INTERVAL_MS = 100;

const SYSTEM_ENVIRONMENT: ScreeningEnvironment = {
  now: () => Date.now(),
  random: () => Math.random(),
  createId: () => createUuid(),
};

/** Holds the state outside React, which may call a reducer twice. */
export interface ScreeningMachine {
  getState(): ScreeningState;
  sendEvent(event: ScreeningEvent): void;
  subscribe(listener: () => void): () => void;
}

function createScreeningMachine(): ScreeningMachine {
  let state = createScreeningState(SYSTEM_ENVIRONMENT.now());
  const listeners = new Set<() => void>();
  return {
    getState: () => state,
    sendEvent(event) {
      state = reduceScreening(state, event, SYSTEM_ENVIRONMENT);
      listeners.forEach(listener => listener());
    },
    subscribe(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
  };
}

/** Runs the state machine on the system clock. A tick that changes nothing renders nothing. */
export function useScreeningMachine(): [ScreeningState, ScreeningMachine] {
  const [machine] = useState(createScreeningMachine);
  useEffect(() => {
    const timer = setInterval(
      () => machine.sendEvent({ type: 'tick' }),
      TICK_INTERVAL_MS,
    );
    return () => clearInterval(timer);
  }, [machine]);
  return [useSyncExternalStore(machine.subscribe, machine.getState), machine];
}

/** Keeps `interruption` in force while `isActive`. */
export function useInterruption(
  machine: ScreeningMachine,
  interruption: Interruption,
  isActive: boolean,
): void {
  useEffect(() => {
    const type = isActive ? 'interruptionStarted' : 'interruptionEnded';
    machine.sendEvent({ type, interruption });
  }, [machine, interruption, isActive]);
}
