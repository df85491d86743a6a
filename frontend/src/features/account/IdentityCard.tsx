import type { ReactNode } from 'react';
import { useUser } from '../../store/hooks';
import { AppText } from '../../ui/AppText';
import { Card } from '../../ui/Card';
import { Column, Row } from '../../ui/layout';
import { AvatarEditor } from '../photos/AvatarEditor';
import { formatWrappingEmail } from './formatWrappingEmail';

export function IdentityCard(): ReactNode {
  const { name, email } = useUser();
  return (
    <Card>
      <Row gap="md">
        <AvatarEditor />
        <Column grows>
          <AppText variant="subheading">{name}</AppText>
          <AppText variant="caption" color="secondaryText">
            {formatWrappingEmail(email)}
          </AppText>
        </Column>
      </Row>
    </Card>
  );
}
