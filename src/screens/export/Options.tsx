import type { ReactElement } from 'react';
import { useAsset } from '../review/review';
import { useOpenPlaylist } from '../review/versions/useOpenPlaylist';
import { Choices } from './Choices';
import { MarkerOptions } from './MarkerOptions';
import { RangeFields } from './RangeFields';
import { canCoverPlaylist, type OptionsProps } from './request';

const DRAWINGS = [
  ['With drawings', true],
  ['Without drawings', false],
] as const;

const SCOPES = [
  ['All notes', 'all'],
  ['Open only', 'open'],
] as const;

/** The choices that the chosen format has. */
export function Options({ request, onChange }: OptionsProps): ReactElement | null {
  const { format, drawings, scope } = request;
  const playlist = useOpenPlaylist();
  const { facts } = useAsset();
  if (format === 'markers' && facts.type === 'pdf') return null;
  return (
    <>
      {format === 'png' && (
        <Choices title="Picture" options={DRAWINGS} value={drawings} onChange={(on) => onChange({ drawings: on })} />
      )}
      {format === 'markers' && <MarkerOptions request={request} onChange={onChange} />}
      {format === 'gif' && <RangeFields request={request} onChange={onChange} />}
      {(format !== 'png' || drawings) && (
        <Choices title="Include" options={SCOPES} value={scope} onChange={(chosen) => onChange({ scope: chosen })} />
      )}
      {playlist && canCoverPlaylist(request) && (
        <Choices
          title="Shots"
          options={[
            ['This shot', false],
            ['Whole playlist', true],
          ]}
          value={request.playlist !== null}
          onChange={(whole) => onChange({ playlist: whole ? playlist : null })}
        />
      )}
    </>
  );
}
