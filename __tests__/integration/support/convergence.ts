import { setTimeout as sleep } from 'node:timers/promises';

import fc from 'fast-check';

import { stopDevices, type TestDevice } from './TestDevice';

const SEED = 20270413;

export const CONVERGENCE_TIMEOUT_MS = 600_000;

const stepArbitrary = fc.record({
  // Conflicts need both devices to sync often between their edits.
  action: fc.oneof(
    { weight: 11, arbitrary: fc.constant('edit') },
    { weight: 6, arbitrary: fc.constant('sync') },
    { weight: 3, arbitrary: fc.constantFrom('setFault', 'restart') },
  ),
  deviceIndex: fc.nat(1),
  editIndex: fc.nat(999),
  fault: fc.oneof(
    fc.constant('none'),
    fc.constantFrom('reset', 'lostResponse', 'captivePortal', 'serverError'),
  ),
});

/** `word` is unique within a scenario. */
export type Edit = (device: TestDevice, word: string) => Promise<unknown>;

export interface Scenario {
  /** The first two make the edits; any other only syncs at the end. */
  devices: TestDevice[];
  edits: Edit[];
  /** Returns the rows that must be equal on all devices. */
  readRows(device: TestDevice): Promise<unknown>;
  expectNoLostWrite(device: TestDevice): Promise<void>;
}

type Step =
  typeof stepArbitrary extends fc.Arbitrary<infer TStep> ? TStep : never;

async function runStep({ devices, edits }: Scenario, step: Step, word: string) {
  const device = devices[step.deviceIndex]!;
  switch (step.action) {
    case 'edit':
      return edits[step.editIndex % edits.length]!(device, word);
    case 'sync':
      return device.attemptSync();
    case 'setFault':
      device.proxy.fault = step.fault;
      return;
    case 'restart':
      return device.restart();
  }
}

async function runScenario(scenario: Scenario, steps: Step[]) {
  const { devices, readRows, expectNoLostWrite } = scenario;
  for (const [stepIndex, step] of steps.entries()) {
    await runStep(scenario, step, `<${stepIndex}>`);
    // Distinct timestamps make the last write the expected winner.
    await sleep(3);
  }
  for (const device of [...devices, ...devices]) {
    await device.reconnect();
  }

  for (const device of devices) {
    expect(await readRows(device)).toEqual(await readRows(devices[0]!));
    expect(await device.countUnsentItems()).toBe(0);
  }
  await expectNoLostWrite(devices[0]!);
}

/** Runs seeded random edits, syncs, outages and restarts on `runCount` new scenarios. */
export function expectConvergence(
  runCount: number,
  createScenario: () => Promise<Scenario>,
) {
  const property = fc
    .asyncProperty(
      fc.array(stepArbitrary, { maxLength: 120, size: 'max' }),
      async steps => runScenario(await createScenario(), steps),
    )
    .afterEach(stopDevices);
  return fc.assert(property, { seed: SEED, numRuns: runCount, unbiased: true });
}
