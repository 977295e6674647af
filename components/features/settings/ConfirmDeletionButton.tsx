import { useEffect, useState, type ReactNode } from 'react';

import { Button, type ButtonProps } from '@/components/ui/Button';

export const CONFIRMATION_DELAY_MS = 700;

/** Starts disabled, so that not even a slow double tap or a triple tap confirms a deletion. */
export function ConfirmDeletionButton(
  props: Pick<ButtonProps, 'label' | 'isBusy' | 'onPress'>,
): ReactNode {
  const [hasDelayElapsed, setHasDelayElapsed] = useState(false);
  useEffect(() => {
    const timeoutId = setTimeout(() => setHasDelayElapsed(true), CONFIRMATION_DELAY_MS);
    return () => clearTimeout(timeoutId);
  }, []);
  return <Button variant="danger" disabled={!hasDelayElapsed || props.isBusy} {...props} />;
}
