import { useRef, useState } from 'react';
import { getErrorMessage } from '../config/errorMessages.js';
import { useConfirmation } from './useConfirmation.js';
import { useServices } from './useServices.js';
import { useToast } from './useToast.js';

const ACCESS_DENIED_DIALOG = {
  title: 'Allow access to your photos',
  message:
    'Milepost can’t open your photo library. Allow it in Settings, then try again. Only the photos you choose are used.',
  confirmLabel: 'Open Settings',
  cancelLabel: 'Not now',
};

/**
 * `pickImage({ isSquare, limitsByName })` takes a `{ maxPixelCount, maxLength }` per name and
 * resolves with a data URL per name. It resolves with null if the user cancels, and after it has
 * explained a denied library or an unreadable image. While it `isEncoding`, `encodingStep` is
 * `decode`, and then each name in turn.
 */
export function useImagePicker() {
  const { imagePicker, device } = useServices();
  const requestConfirmation = useConfirmation();
  const showToast = useToast();
  const isPickingRef = useRef(false);
  const [encodingStep, setEncodingStep] = useState(null);

  async function chooseAndEncodeImage({ isSquare = false, limitsByName }) {
    if (!(await imagePicker.requestLibraryAccess())) {
      if (await requestConfirmation(ACCESS_DENIED_DIALOG)) device.openSettings();
      return null;
    }
    const uri = await imagePicker.chooseImage({ isSquare });
    if (!uri) return null;
    setEncodingStep('decode');
    return imagePicker.encodeImage(uri, {
      isSquare,
      limitsByName,
      onVariantStart: setEncodingStep,
    });
  }

  async function pickImage(options) {
    if (isPickingRef.current) return null;
    isPickingRef.current = true;
    try {
      return await chooseAndEncodeImage(options);
    } catch {
      showToast({ message: getErrorMessage({ code: 'image-unreadable' }), isError: true });
      return null;
    } finally {
      isPickingRef.current = false;
      setEncodingStep(null);
    }
  }

  return { pickImage, encodingStep, isEncoding: encodingStep !== null };
}
