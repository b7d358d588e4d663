import { Button, type ButtonProps } from '../Button';
import { FieldError } from './FieldFrame';

/** A form's submit button, below the reason that the last save failed. */
export function FormFooter({ errorMessage, ...buttonProps }: ButtonProps & { errorMessage?: string | null }) {
  return (
    <>
      <FieldError error={errorMessage ?? undefined} />
      <Button {...buttonProps} />
    </>
  );
}
