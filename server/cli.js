#!/usr/bin/env node
import { Command } from 'commander';
import { OperatorError } from './core/errors.js';
import { keepHeapSmall } from './core/heap.js';
import { importFolder } from './core/importFolder.js';
import { version } from './core/product.js';

keepHeapSmall();

const program = new Command('watchpost')
  .description('Self-hosted error alerts, paging and triage. Settings are WATCHPOST_* variables.')
  .version(version);

for (const addCommand of await importFolder(new URL('commands/', import.meta.url))) {
  addCommand(program);
}

try {
  await program.parseAsync();
} catch (error) {
  if (!(error instanceof OperatorError)) throw error;
  console.error(`watchpost: ${error.message}`);
  process.exitCode = 1;
}
