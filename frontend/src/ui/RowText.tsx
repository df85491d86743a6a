import type { ReactNode } from 'react';
import type { ColorName } from '../theme/tokens';
import { AppText } from './AppText';

interface RowTextProps {
  title: string;
  subtitle?: string;
  color?: ColorName;
}

/** A row's title, with its subtitle below. */
export function RowText({ title, subtitle, color }: RowTextProps): ReactNode {
  return (
    <>
      <AppText variant="strong" color={color}>
        {title}
      </AppText>
      {subtitle ? (
        <AppText variant="caption" color="secondaryText">
          {subtitle}
        </AppText>
      ) : null}
    </>
  );
}
