import type { ReactNode } from 'react';
import { Button, type ButtonProps } from '../ui/Button';
import { ErrorNotice } from './ErrorNotice';
import type { AsyncAction } from './useAsyncAction';

interface SubmitFooterProps extends Pick<ButtonProps, 'label' | 'variant' | 'icon' | 'disabled'> {
  action: AsyncAction<[]>;
}

/** A form's main button, below the error of its latest attempt. */
export function SubmitFooter({ action, ...buttonProps }: SubmitFooterProps): ReactNode {
  return (
    <>
      <ErrorNotice message={action.errorMessage} />
      <Button {...buttonProps} isLarge onPress={action.run} isBusy={action.isRunning} />
    </>
  );
}
