// Makes the 3:1 clip that the drawing tests use. Needs ffmpeg; run it from the project's root.
import { encode, h264 } from './clip.mjs';

encode('e2e/fixtures/wide.mp4', { size: [960, 320], frames: 24, codec: h264() });
