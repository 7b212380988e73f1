import { useEffect, useEffectEvent } from 'react';
import { type CameraOutput, CommonResolutions, usePhotoOutput } from 'react-native-vision-camera';
import type { FrameListener } from './Camera';
import { recognizeStillText } from './recognizeStillText';

/** A barcode that is already in view is read within this delay, and then no still is taken. */
const FIRST_STILL_DELAY_MS = 1200;
const NEXT_STILL_DELAY_MS = 500;

/** Recognizes text in one still after another while `isRunning`. */
export function useTextOutput(isRunning: boolean, onFrame: FrameListener): CameraOutput {
  const photoOutput = usePhotoOutput({
    targetResolution: CommonResolutions.FHD_4_3,
    containerFormat: 'jpeg',
  });
  const reportText = useEffectEvent((content: string) => onFrame([{ kind: 'text', content }]));

  useEffect(() => {
    if (!isRunning) return;
    let isCanceled = false;
    let timer = setTimeout(readStill, FIRST_STILL_DELAY_MS);

    async function readStill(): Promise<void> {
      // A failed still counts as one without text, so barcode scanning continues.
      const text = await recognizeStillText(photoOutput).catch(() => '');
      if (isCanceled) return;
      timer = setTimeout(readStill, NEXT_STILL_DELAY_MS);
      reportText(text);
    }

    return () => {
      isCanceled = true;
      clearTimeout(timer);
    };
  }, [isRunning, photoOutput]);

  return photoOutput;
}
