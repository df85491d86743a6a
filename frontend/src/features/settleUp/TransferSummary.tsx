import type { Transfer } from '@tallygrove/core/repayment/repaymentTypes';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { MoneyText } from '../../components/MoneyText';
import { PersonAvatar } from '../../components/PersonAvatar';
import { getPersonLabel } from '../../components/personNames';
import { useFormatters } from '../../i18n/useFormatters';
import type { GroupView } from '../../store/appStore';
import { createThemedStyles } from '../../theme/ThemeContext';
import type { ColorName } from '../../theme/tokens';
import { AppText } from '../../ui/AppText';
import { Column, Row } from '../../ui/layout';
import { describeTransfer } from './transferText';

const AVATAR_SIZE = 36;
/** An amount that leaves the names less than this wraps below them. */
const MIN_PARTIES_WIDTH = 140;

export interface TransferProps {
  view: GroupView;
  transfer: Transfer;
  currency: string;
}

const useStyles = createThemedStyles((colors) => ({
  parties: { flexGrow: 1, flexBasis: MIN_PARTIES_WIDTH },
  party: { gap: 12 },
  connector: {
    width: 2,
    height: 10,
    marginLeft: AVATAR_SIZE / 2 - 1,
    borderRadius: 1,
    backgroundColor: colors.border,
  },
}));

function getAmountColor({ me }: GroupView, transfer: Transfer): ColorName {
  if (transfer.fromPersonId === me.id) return 'negative';
  return transfer.toPersonId === me.id ? 'positive' : 'text';
}

function Party({
  view,
  personId,
  label,
}: {
  view: GroupView;
  personId: string;
  label: string;
}): ReactNode {
  const styles = useStyles();
  return (
    <Row style={styles.party}>
      <PersonAvatar person={view.peopleById.get(personId)} size={AVATAR_SIZE} />
      <Column grows>
        <AppText variant="caption" color="secondaryText">
          {label}
        </AppText>
        <AppText variant="rowTitle">{getPersonLabel(view, personId)}</AppText>
      </Column>
    </Row>
  );
}

/** The payer above the recipient, with the amount at the right. It is spoken as one sentence. */
export function TransferSummary({
  view,
  transfer,
  currency,
  amountColor = getAmountColor(view, transfer),
}: TransferProps & { amountColor?: ColorName }): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const { formatMoney } = useFormatters();
  const sentence = describeTransfer(view, transfer, formatMoney(transfer.amountMinor, currency));
  return (
    <Row accessible role="group" aria-label={sentence} wraps justify="flex-end">
      <View style={styles.parties}>
        <Party view={view} personId={transfer.fromPersonId} label={t('settleUp.from')} />
        <View style={styles.connector} />
        <Party view={view} personId={transfer.toPersonId} label={t('settleUp.to')} />
      </View>
      <MoneyText
        variant="heading"
        align="right"
        color={amountColor}
        amountMinor={transfer.amountMinor}
        currency={currency}
      />
    </Row>
  );
}
