import type { Command } from 'commander';
import type { Desk } from './desk';

export function addMoneyCommands(_program: Command, _desk: Desk): void {}
