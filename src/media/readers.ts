import type { Clip } from './clip';
import type { ProbedMedia } from './facts';
import type { ClipRequest, MediaPick } from './mediaPick';
import type { MediaPorts } from './mediaPorts';
import { openPdfClip } from './pdf/pdfClip';
import { probePdf } from './pdf/probePdf';
import { openSequenceClip } from './sequence/openSequenceClip';
import { probeSequence } from './sequence/probeSequence';
import { openVideoClip } from './video/openVideoClip';
import { probeVideo } from './video/probeVideo';

export function probeMedia(pick: MediaPick, ports: MediaPorts, signal?: AbortSignal): Promise<ProbedMedia> {
  if (pick.type === 'sequence') return probeSequence(pick, ports.stills, signal);
  if (pick.type === 'pdf') return probePdf(pick.files[0], ports.pdf, signal);
  return probeVideo(pick.files[0], ports.video, signal);
}

export async function openMedia(request: ClipRequest, ports: MediaPorts): Promise<Clip> {
  if (request.facts.type === 'sequence') return openSequenceClip(request, ports);
  if (request.facts.type === 'pdf') return openPdfClip(request, ports);
  return openVideoClip({ ...request, ...ports, file: await request.openFile(0) });
}
