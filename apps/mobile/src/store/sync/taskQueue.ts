/** Runs asynchronous tasks one at a time, in order. A task must not wait for a later one. */
export class TaskQueue {
  private tail: Promise<unknown> = Promise.resolve();
  private waitingSharedTask: Promise<void> | null = null;

  enqueue<Result>(task: () => Result | Promise<Result>): Promise<Result> {
    const result = this.tail.then(task);
    this.tail = result.catch(() => {});
    return result;
  }

  /** Like `enqueue`, but joins the previous shared task where that has not started yet. */
  enqueueShared(task: () => Promise<void>): Promise<void> {
    this.waitingSharedTask ??= this.enqueue(() => {
      this.waitingSharedTask = null;
      return task();
    });
    return this.waitingSharedTask;
  }
}
