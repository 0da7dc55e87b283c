import { join } from 'node:path';
import japanese from '@tesseract.js-data/jpn';
import korean from '@tesseract.js-data/kor';
import sharp from 'sharp';
import { OEM, PSM, createWorker } from 'tesseract.js';

const MODELS = { ja: japanese, ko: korean };
const LINE_HEIGHT = 48;
const MARGIN = 10;
const workers = {};

const startWorker = async ({ code, langPath }) => {
  const worker = await createWorker(code, OEM.LSTM_ONLY, {
    langPath: join(langPath, '../4.0.0_best_int'),
    cacheMethod: 'none',
  });
  await worker.setParameters({ tessedit_pageseg_mode: PSM.SINGLE_LINE, tessedit_do_invert: '0' });
  return worker;
};

const lineImageOf = async (picture, corners) => {
  const { data, width, height, channels } = picture.cropRotated(corners);
  return sharp(data, { raw: { width, height, channels } })
    .resize({ height: LINE_HEIGHT })
    .greyscale()
    .normalise()
    .extend({ top: MARGIN, bottom: MARGIN, left: MARGIN, right: MARGIN, extendWith: 'copy' })
    .png()
    .toBuffer();
};

export const loadTesseract = (language) => (workers[language] ??= startWorker(MODELS[language]));

/** Reads a box as Japanese or Korean, whose scripts Paddle's model lacks. */
export const rereadBox = async (picture, { corners }, language) => {
  const worker = await loadTesseract(language);
  const { data } = await worker.recognize(await lineImageOf(picture, corners));
  const text = data.text.trim().replace(/(?<=[^ -~]) +| +(?=[^ -~])/g, '');
  return { text, confidence: data.confidence / 100 };
};
