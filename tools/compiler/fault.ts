/** A mistake in a venue's source, as opposed to one in the compiler. */
export class SourceFault extends Error {}

export function fault(message: string): never {
  throw new SourceFault(message);
}

/** Puts `place` before the message of any fault in `task`, so that nested calls spell out a path. */
export function within<Result>(place: string, task: () => Result): Result {
  try {
    return task();
  } catch (error) {
    if (error instanceof SourceFault) fault(`${place}: ${error.message}`);
    throw error;
  }
}

/** Ends a command. An author's mistake needs no stack trace. */
export function exitWith(error: unknown): never {
  console.error(error instanceof SourceFault ? error.message : error);
  process.exit(1);
}
