const MAX_BATCH_SIZE = 200;

export type Batch<Item> = [Item, ...Item[]];

interface PendingCall<Item, Result> {
  item: Item;
  resolve: (result: Result) => void;
  reject: (error: unknown) => void;
}

/**
 * Groups the calls that arrive while a batch with the same key is running, so a lone call never waits. `runBatch`
 * returns one result for each item, in order, and must be atomic: when it fails, each item is run again alone.
 */
export function createBatcher<Item, Result>(runBatch: (items: Batch<Item>) => Promise<Result[]>) {
  const queuesByKey = new Map<string, PendingCall<Item, Result>[]>();

  async function settleCalls(calls: Batch<PendingCall<Item, Result>>): Promise<void> {
    const [firstCall, ...otherCalls] = calls;
    try {
      const results = await runBatch([firstCall.item, ...otherCalls.map((call) => call.item)]);
      results.forEach((result, index) => calls[index]?.resolve(result));
    } catch (error) {
      if (otherCalls.length === 0) {
        firstCall.reject(error);
      } else {
        await Promise.all(calls.map((call) => settleCalls([call])));
      }
    }
  }

  async function drainQueue(key: string, queue: PendingCall<Item, Result>[]): Promise<void> {
    queuesByKey.set(key, queue);
    for (let firstCall = queue.shift(); firstCall; firstCall = queue.shift()) {
      await settleCalls([firstCall, ...queue.splice(0, MAX_BATCH_SIZE - 1)]);
    }
    queuesByKey.delete(key);
  }

  return (key: string, item: Item) =>
    new Promise<Result>((resolve, reject) => {
      const call = { item, resolve, reject };
      const queue = queuesByKey.get(key);
      if (queue) {
        queue.push(call);
      } else {
        void drainQueue(key, [call]);
      }
    });
}
