import { useServices } from './useServices.js';
import { useToast } from './useToast.js';

export function useCopyText() {
  const { device } = useServices();
  const showToast = useToast();

  return async function copyText(text, message = 'Copied') {
    await device.copyText(text);
    showToast({ message });
  };
}
