import { useState } from 'react';
import { Button, type ButtonProps } from './Button';
import { type Confirmation, ConfirmSheet } from './ConfirmSheet';

/** A button for a destructive action. It calls `onPress` only after the user confirms. */
export function ConfirmButton({
  confirmation,
  onPress,
  variant = 'danger',
  ...buttonProps
}: ButtonProps & { confirmation: Confirmation }) {
  const [isConfirming, setIsConfirming] = useState(false);
  return (
    <>
      <Button {...buttonProps} variant={variant} onPress={() => setIsConfirming(true)} />
      {isConfirming && <ConfirmSheet {...confirmation} onConfirm={onPress} onClose={() => setIsConfirming(false)} />}
    </>
  );
}
