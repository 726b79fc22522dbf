/** Runs a command's entry function, and reports a failure as one line and exit code 1. */
export function runCommand(main: () => Promise<void>): void {
  // A reader such as `head` may close the pipe early.
  process.stdout.on('error', (error: NodeJS.ErrnoException) => {
    if (error.code !== 'EPIPE') {
      throw error;
    }
    process.exit();
  });
  main().catch((error: Error) => {
    console.error(error.message);
    process.exitCode = 1;
  });
}
