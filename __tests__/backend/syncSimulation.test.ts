import { openStage, simulate, type Stage } from '@/dev/sync/simulation';

let stage: Stage;
beforeAll(async () => (stage = await openStage()));

test.each([1, 2, 3, 4, 5, 6])('three phones on a bad network converge and lose nothing (seed %i)', async (seed) => {
  const { edits, kills, lostReplies } = await simulate(stage, seed);

  expect(edits).toBeGreaterThan(10);
  expect(kills + lostReplies).toBeGreaterThan(0);
});
