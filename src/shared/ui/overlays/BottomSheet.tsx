import {
  useCallback,
  useEffect,
  useRef,
  useState,
  type ReactElement,
} from 'react';
import {useIsScreenFocused} from '../layout/useIsScreenFocused';
import {ModalLayer} from './ModalLayer';
import {SheetPanel, type SheetContent} from './SheetPanel';

interface BottomSheetProps extends SheetContent {
  isVisible: boolean;
  /** Called by the scrim, a downward drag and Android's back button. */
  onDismiss: () => void;
}

export function BottomSheet({
  isVisible: isRequested,
  onDismiss,
  ...content
}: BottomSheetProps): ReactElement | null {
  // A sheet is drawn above every screen, so it hides while a link covers its own.
  const isVisible = useIsScreenFocused() && isRequested;
  const [isMounted, setIsMounted] = useState(isVisible);
  const handleHidden = useCallback(() => setIsMounted(false), []);
  if (isVisible && !isMounted) {
    setIsMounted(true);
  }

  // A closing sheet keeps its content, even if the owner has cleared the data.
  const lastVisibleContent = useRef(content);
  useEffect(() => {
    if (isVisible) {
      lastVisibleContent.current = content;
    }
  });

  if (!isMounted) {
    return null;
  }
  return (
    <ModalLayer isActive={isVisible} onDismiss={onDismiss}>
      <SheetPanel
        isVisible={isVisible}
        onDismiss={onDismiss}
        onHidden={handleHidden}
        {...(isVisible ? content : lastVisibleContent.current)}
      />
    </ModalLayer>
  );
}
