import {useSnackbar} from '../../../src/shared/ui';

export interface SectionProps {
  /** The window of the frame in which the app runs. */
  phoneWindow: Window;
}

/** Returns a rejection handler that shows the error's own message. */
export function useShowError(): (error: Error) => void {
  const showSnackbar = useSnackbar();
  return error => showSnackbar(error.message);
}
