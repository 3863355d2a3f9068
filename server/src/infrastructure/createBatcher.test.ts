import { expect, it, vi } from 'vitest';
import { createBatcher } from './createBatcher';

async function doubleNumbers(numbers) {
  if (numbers.includes(0)) {
    throw new Error('numbers must not contain 0');
  }
  return numbers.map((number) => 2 * number);
}

it('groups the calls that arrive while a batch with their key is running', async () => {
  const runBatch = vi.fn(doubleNumbers);
  const submitItem = createBatcher(runBatch);

  await Promise.all([submitItem('a', 1), submitItem('a', 2), submitItem('b', 3), submitItem('a', 4)]);

  expect(runBatch.mock.calls).toEqual([[[1]], [[3]], [[2, 4]]]);
});

it('fails only the call that made its batch fail', async () => {
  const submitItem = createBatcher(doubleNumbers);

  const outcomes = await Promise.allSettled([1, 2, 0, 4].map((number) => submitItem('a', number)));

  expect(outcomes).toMatchObject([{ value: 2 }, { value: 4 }, { status: 'rejected' }, { value: 8 }]);
});
