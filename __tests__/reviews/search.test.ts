import fc from 'fast-check';
import { readMeals } from '@/lib/reviews/meals';
import { deleteReview } from '@/lib/reviews/save';
import { openJournal } from './journal';

let journal;
const dishesFor = async (text) => (await readMeals(journal.db, { text })).map(({ dish }) => dish).sort();

beforeAll(async () => {
  journal = await openJournal();
  const { log, place, services } = journal;
  await log({ dish: 'Crème brûlée', place: place('Café Łódź') });
  await log({ dish: 'Shakshuka', note: 'Ask for the second basket of bread' });
  await log({ dish: '味噌ラーメン', note: '这家的小笼包很好吃', place: place('東京食堂') });
  await log({ dish: 'Cake', note: '100% rye, the chef’s "best" [sic]' });
  await log({ dish: 'Trout', note: 'By the lake, table_7' });
  await log({ dish: 'Unfinished shakshuka' }, false);
  await deleteReview(services, await log({ dish: 'Deleted shakshuka' }));
});

test.each([
  ['CREME BRULEE', ['Crème brûlée']],
  ['lodz', ['Crème brûlée']],
  ['basket olive', ['Shakshuka']],
  ['basket lodz', []],
  ['shak', ['Shakshuka']],
  ['shakshouka', ['Shakshuka']],
  ['shokshoka', []],
  ['ラーメン', ['味噌ラーメン']],
  ['ﾗｰﾒﾝ', ['味噌ラーメン']],
  ['笼包', ['味噌ラーメン']],
  ['京', ['味噌ラーメン']],
  ['cake', ['Cake']],
  ['%', ['Cake']],
  ['_', ['Trout']],
  ["chef's", ['Cake']],
  ['"best"', ['Cake']],
  ['[sic]', ['Cake']],
  ['****', []],
  ['????', []],
  ["'; DROP TABLE reviews; --", []],
])('%s finds %j', async (text, dishes) => {
  expect(await dishesFor(text)).toEqual(dishes);
});

test('any one typo in any word still finds its meal', async () => {
  const letter = fc.constantFrom(...'abcdefghijklmnopqrstuvwxyzжщλ*?[');
  const typos = {
    wrong: (word, at, other) => word.slice(0, at) + other + word.slice(at + 1),
    extra: (word, at, other) => word.slice(0, at) + other + word.slice(at),
    missing: (word, at) => word.slice(0, at) + word.slice(at + 1),
    swapped: (word, at) => word.slice(0, at) + word.slice(at + 1, at + 2) + word[at] + word.slice(at + 2),
  };
  const { services, db, log, place } = await openJournal();
  await fc.assert(
    fc.asyncProperty(
      fc.string({ unit: letter, minLength: 5, maxLength: 14 }),
      fc.constantFrom(...Object.keys(typos)),
      fc.nat(),
      letter,
      async (word, typo, at, other) => {
        const id = await log({ dish: `1 ${word} 2`, place: place('3') });
        const found = await readMeals(db, { text: typos[typo](word, at % word.length, other) });
        await deleteReview(services, id);
        expect(found).toMatchObject([{ id }]);
      },
    ),
    { seed: 7, numRuns: 300 },
  );
});

test('any text finds the meal that holds it', async () => {
  const { db, log } = await openJournal();
  await fc.assert(
    fc.asyncProperty(fc.string({ unit: 'grapheme', minLength: 1, maxLength: 20 }), async (note) => {
      const id = await log({ note });
      expect((await readMeals(db, { text: note }, 1))[0].id).toBe(id);
    }),
    { seed: 7, numRuns: 150 },
  );
});
