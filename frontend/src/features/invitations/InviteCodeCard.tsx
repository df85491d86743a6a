import type { InviteCode } from '@tallygrove/core/api/invitationSchemas';
import { formatInviteCode } from '@tallygrove/core/groups/inviteCode';
import Copy from 'lucide-react-native/icons/copy';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import QrCode from 'react-qr-code';
import { copyWithToast } from '../../components/textSharing';
import { LIGHT_COLORS, RADII, SPACING, TOUCH_TARGET_SIZE } from '../../theme/tokens';
import { AppText } from '../../ui/AppText';
import { Card } from '../../ui/Card';
import { IconButton } from '../../ui/IconButton';
import { Column, Row } from '../../ui/layout';

const QR_CODE_SIZE = 148;
const QR_FRAME_SIZE = QR_CODE_SIZE + 2 * SPACING.md;

interface InviteCodeCardProps {
  title: string;
  message: string;
  /** Undefined while it loads. */
  inviteCode: InviteCode | undefined;
}

const styles = StyleSheet.create({
  card: { alignItems: 'center', paddingBottom: SPACING.md },
  // Scanners expect dark modules on a light background, in both themes.
  qrFrame: {
    width: QR_FRAME_SIZE,
    height: QR_FRAME_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADII.card,
    backgroundColor: LIGHT_COLORS.card,
  },
  codeRow: { minHeight: TOUCH_TARGET_SIZE },
  code: { letterSpacing: 3 },
});

export function InviteCodeCard({ title, message, inviteCode }: InviteCodeCardProps): ReactNode {
  const { t } = useTranslation();
  return (
    <Card variant="hero" gap="md" style={styles.card}>
      <Column gap="xs">
        <AppText role="heading" variant="subheading" color="onHero" align="center">
          {title}
        </AppText>
        <AppText variant="caption" color="onHeroSecondary" align="center">
          {message}
        </AppText>
      </Column>
      <View
        accessible
        role="img"
        aria-label={inviteCode ? t('invitations.invite.qrLabel') : t('shared.loading')}
        style={styles.qrFrame}
      >
        {inviteCode ? (
          <QrCode
            value={inviteCode.url}
            size={QR_CODE_SIZE}
            fgColor={LIGHT_COLORS.text}
            level="M"
          />
        ) : (
          <ActivityIndicator aria-hidden color={LIGHT_COLORS.primary} />
        )}
      </View>
      <Row gap="xs" style={styles.codeRow}>
        {inviteCode && (
          <>
            <AppText selectable variant="heading" color="onHero" align="center" style={styles.code}>
              {formatInviteCode(inviteCode.code)}
            </AppText>
            <IconButton
              icon={Copy}
              color="onHero"
              label={t('invitations.invite.copyCode')}
              onPress={() => copyWithToast(inviteCode.code)}
            />
          </>
        )}
      </Row>
    </Card>
  );
}
