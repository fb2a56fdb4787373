import type { VideoPlayer } from 'expo-video';

const POLL_MS = 8;
/** Counted, not timed, so that time spent suspended is left out. They take 20 s or more. */
const POLLS = 2500;

/**
 * Resolves once the player holds its file, and rejects with the system's reason if it cannot. iOS's status does not
 * tell: it follows buffering, and stays "loading" for ever when the load itself throws.
 */
export async function playerReady(player: VideoPlayer): Promise<void> {
  let reason: string | undefined;
  const subscription = player.addListener('statusChange', ({ error }) => (reason ??= error?.message));
  try {
    for (let poll = 0; poll < POLLS && !reason; poll++) {
      if (player.duration > 0) return;
      await new Promise((resolve) => setTimeout(resolve, POLL_MS));
    }
    throw new Error(reason ?? 'The system player did not open it.');
  } finally {
    subscription.remove();
  }
}
