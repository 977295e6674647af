// Jest reports a leak when a worker takes over 500 ms to exit, and Node's own teardown can take
// longer. process.exit skips it. An open handle prevents `beforeExit`, so a leak is still reported.
process.once('beforeExit', () => process.exit());
