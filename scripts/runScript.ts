/** Runs a command-line script, and ends a failure with its message rather than a stack. */
export function runScript(main: () => Promise<void>) {
  main().catch((error) => {
    console.error(error instanceof Error ? error.message : error);
    process.exit(1);
  });
}
