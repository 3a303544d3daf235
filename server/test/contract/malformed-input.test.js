import fc from 'fast-check';
import omit from 'lodash-es/omit.js';
import { describe, expect, it } from 'vitest';
import { createUserWithoutProfile } from '../support/factories.js';
import { dumpTables } from '../support/tables.js';
import { startTestServer } from '../support/test-server.js';
import { applyChanges, createChangesArbitrary, listInputFields } from './input-arbitraries.js';
import { callOperation, OPERATIONS } from './operations.js';
import { createScenario } from './scenario.js';
import { buildValidInput } from './valid-inputs.js';

const SEED = 2030;
const RUNS_PER_FIELD = 8;

// A refused sign-in counts as an attempt, on purpose.
const dumpState = ({ context }) => omit(dumpTables(context.database), 'sign_in_codes');

async function prepareCall(server, operation) {
  const scenario = createScenario(server);
  const caller =
    operation.name === 'createProfile'
      ? createUserWithoutProfile(server, `new-${scenario.actor.email}`)
      : scenario.actor;
  return { caller, input: await buildValidInput(operation, scenario), state: dumpState(server) };
}

describe('malformed and boundary values', () => {
  it.each(OPERATIONS)('cause no server fault and no partial write in $name', async (operation) => {
    const server = await startTestServer({ rateLimitMultiplier: 1000 });
    let call = await prepareCall(server, operation);

    const property = fc.asyncProperty(createChangesArbitrary(operation), async (changes) => {
      const input = applyChanges(call.input, changes);

      const { error } = await callOperation(server, call.caller, operation, input);

      expect(server.logLines.filter((line) => JSON.parse(line).err)).toEqual([]);
      if (error) expect(JSON.stringify(dumpState(server))).toBe(JSON.stringify(call.state));
      else if (operation.method !== 'get') call = await prepareCall(server, operation);
    });

    const numRuns = RUNS_PER_FIELD * (listInputFields(operation).length + 1);
    await fc.assert(property, { seed: SEED, numRuns, endOnFailure: true });
  });
});
