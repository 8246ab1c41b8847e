import type { ReactNode } from 'react';
import { Modal } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';

interface FullScreenModalProps {
  /** Called for Android's back button. */
  onBack: () => void;
  children: ReactNode;
}

/** Covers the screen while it is mounted. */
export function FullScreenModal({ onBack, children }: FullScreenModalProps) {
  const isMotionReduced = useReducedMotion();
  return (
    <Modal
      animationType={isMotionReduced ? 'fade' : 'slide'}
      statusBarTranslucent
      navigationBarTranslucent
      onRequestClose={onBack}
    >
      {children}
    </Modal>
  );
}
