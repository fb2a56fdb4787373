import type { VideoPlayer } from 'expo-video';

/** Resolves once the player has loaded its file, and rejects with the system's reason if it cannot. */
export function playerReady(player: VideoPlayer): Promise<void> {
  return new Promise((resolve, reject) => {
    const settle = (status: VideoPlayer['status'], reason = 'The system player cannot open it.'): void => {
      if (status !== 'readyToPlay' && status !== 'error') return;
      subscription.remove();
      if (status === 'error') reject(new Error(reason));
      else resolve();
    };
    const subscription = player.addListener('statusChange', ({ status, error }) => settle(status, error?.message));
    settle(player.status);
  });
}
