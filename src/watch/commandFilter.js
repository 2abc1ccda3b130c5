const COMMAND_TYPES = ['start', 'pause', 'resume', 'end', 'startProgram', 'continueProgram'];
// Applies in both directions, as the watch's clock may be slightly ahead of the phone's.
const MAX_COMMAND_AGE_MS = 10_000;

function isWellFormed(command) {
  return (
    typeof command?.commandId === 'string' &&
    COMMAND_TYPES.includes(command.type) &&
    Number.isFinite(command.sentAtMs)
  );
}

/**
 * Returns `acceptCommand(command)`, which is false for a command that is malformed, stale, a
 * duplicate, or older than one that was already accepted.
 */
export function createCommandFilter(clock) {
  let recentCommands = [];
  const isRecent = ({ sentAtMs }) => Math.abs(clock.now() - sentAtMs) <= MAX_COMMAND_AGE_MS;

  return function acceptCommand(command) {
    if (!isWellFormed(command) || !isRecent(command)) {
      return false;
    }
    recentCommands = recentCommands.filter(isRecent);
    const isSuperseded = recentCommands.some(
      ({ commandId, sentAtMs }) => commandId === command.commandId || sentAtMs > command.sentAtMs,
    );
    if (!isSuperseded) {
      recentCommands.push(command);
    }
    return !isSuperseded;
  };
}
