/** Something that the person starting Askling can mend. Its message says how, in one line. */
export class StartupError extends Error {}

/** Runs a program until Ctrl-C or SIGTERM. `start` resolves to the function that stops it. */
export async function runUntilSignalled(start: () => Promise<() => Promise<void>>) {
  try {
    const stop = await start();
    // The listeners stay: npm passes a signal on, so one Ctrl-C arrives twice.
    await new Promise((resolve) => process.on('SIGINT', resolve).on('SIGTERM', resolve));
    await stop();
    process.exit();
  } catch (error) {
    if (!(error instanceof StartupError)) throw error;
    console.error(error.message);
    process.exit(1);
  }
}
