import { useStore } from 'zustand';
import type { OpenProject } from '@/library/openProject';
import type { Playlist } from '@/library/records';
import { useLibrary } from '../../LibraryContext';
import { useReview } from '../review';
import { useSitting } from '../session/sitting';
import { playlistOf, type ShotPlace } from './shots';

/** Re-renders when the playlists or the sitting's choices change. */
export function useShotPlace(project: OpenProject): ShotPlace & { playlist: Playlist | null; playThrough: boolean } {
  const place = { library: useLibrary(), sitting: useSitting(), projectId: project.state.getState().project.id };
  useStore(place.sitting.state, ({ playlistId }) => playlistId);
  const playThrough = useStore(place.sitting.state, (state) => state.playThrough);
  const playlist = useStore(place.library.playlists, () => playlistOf(place));
  return { ...place, playlist, playThrough };
}

/** The playlist that Review was opened from, else the newest one that holds the project. */
export function useOpenPlaylist(): Playlist | null {
  return useShotPlace(useReview().project).playlist;
}
