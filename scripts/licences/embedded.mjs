// Others' work that is compiled into a package, or downloaded, and that no package.json names. Kept by hand.
import { noticeIn, shippedText, standardText } from './texts.mjs';

const AUDIO = 'react-native-audio-api/common/cpp/audioapi';
const standard = (name, licence, notice) => ({ name, licence, text: `${notice}\n\n${standardText(licence)}` });
const shipped = (name, licence, ...paths) => ({ name, licence, text: paths.map(shippedText).join('\n\n') });
const commented = (name, licence, path) => ({ name, licence, text: noticeIn(path) });
const pdf = (name, licence, ...paths) => shipped(name, licence, ...paths.map((path) => `pdfjs-dist/${path}`));
const liberation = pdf('Liberation Sans', 'GPL-2.0 with font exception', 'standard_fonts/LICENSE_LIBERATION');

/** By what holds them. */
export const embedded = {
  'The app’s typefaces': [
    shipped('Inter', 'OFL-1.1', '@expo-google-fonts/inter/LICENSE_FONT'),
    shipped('JetBrains Mono', 'OFL-1.1', '@expo-google-fonts/jetbrains-mono/LICENSE_FONT'),
  ],
  Drawing: [shipped('Skia', 'BSD-3-Clause', 'canvaskit-wasm/LICENSE')],
  Skia: [
    standard('FreeType', 'FTL', 'Portions of this software are copyright © The FreeType Project (www.freetype.org).'),
    standard('HarfBuzz', 'MIT-Modern-Variant', 'Copyright © Behdad Esfahbod, Google, Red Hat and other contributors'),
    standard('ICU', 'Unicode-DFS-2016', 'Copyright © Unicode, Inc.'),
    standard('libjpeg-turbo', 'IJG', 'This software is based in part on the work of the Independent JPEG Group.'),
    standard('libpng', 'Libpng', 'Copyright © The PNG Reference Library Authors'),
    standard('libwebp', 'BSD-3-Clause', 'Copyright © Google Inc.'),
    standard('zlib', 'Zlib', 'Copyright © Jean-loup Gailly and Mark Adler'),
    standard('Expat', 'MIT', 'Copyright © Thai Open Source Software Center Ltd, Clark Cooper and Expat maintainers'),
    standard('Wuffs', 'Apache-2.0', 'Copyright © The Wuffs Authors'),
  ],
  'pdf.js': [
    pdf('Adobe character maps', 'BSD-3-Clause', 'cmaps/LICENSE'),
    pdf('CMYK colour profile', 'CC0-1.0', 'iccs/LICENSE'),
    pdf('Foxit fonts', 'BSD-3-Clause', 'standard_fonts/LICENSE_FOXIT'),
    { ...liberation, text: `${liberation.text}\n\n${standardText('GPL-2.0')}` },
    pdf('OpenJPEG', 'BSD-2-Clause', 'wasm/LICENSE_OPENJPEG', 'wasm/LICENSE_PDFJS_OPENJPEG'),
    pdf('PDFium’s JBIG2 decoder', 'BSD-3-Clause', 'wasm/LICENSE_JBIG2', 'wasm/LICENSE_PDFJS_JBIG2'),
    pdf('qcms', 'MIT', 'wasm/LICENSE_QCMS', 'wasm/LICENSE_PDFJS_QCMS'),
  ],
  Speech: [
    standard('whisper.cpp and ggml', 'MIT', 'Copyright © Georgi Gerganov and the ggml authors'),
    standard('Whisper models', 'MIT', 'Copyright © 2022 OpenAI'),
  ],
  'Sound on iOS and Android': [
    standard(
      'FFmpeg',
      'LGPL-2.1',
      'Copyright © the FFmpeg developers. The app uses libavcodec, libavformat, libavutil and libswresample from ' +
        'FFmpeg 8.0.1, under the GNU Lesser General Public License, version 2.1 or later. They are separate shared ' +
        'libraries, which you may replace. Their source is at https://ffmpeg.org/releases/.',
    ),
    standard('Ogg, Vorbis, Opus and opusfile', 'BSD-3-Clause', 'Copyright © the Xiph.Org Foundation and contributors'),
    standard('miniaudio', 'MIT', 'Copyright © David Reid'),
    standard(
      'r8brain',
      'MIT',
      'Sample rate converter designed by Aleksey Vaneev of Voxengo. Copyright © Aleksey Vaneev',
    ),
    commented('PFFFT', 'FFTPACK', `${AUDIO}/libs/pffft/pffft.h`),
    commented('WebKit’s audio code', 'BSD-2-Clause', `${AUDIO}/dsp/VectorMath.cpp`),
    commented('concurrentqueue', 'BSD-2-Clause', `${AUDIO}/libs/concurrentqueue/concurrentqueue.h`),
    commented('cpp-base64', 'Zlib', `${AUDIO}/libs/base64/base64.h`),
  ],
  'React Native on iOS and Android': [
    standard('Hermes', 'MIT', 'Copyright © Meta Platforms, Inc. and affiliates'),
    standard('Folly', 'Apache-2.0', 'Copyright © Meta Platforms, Inc. and affiliates'),
  ],
};
