import type { Transfer } from '@tallygrove/core/repayment/repaymentTypes';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions, View } from 'react-native';
import { LABELLED_AVATAR_SIZE, LabelledPerson } from '../../components/LabelledPerson';
import { MoneyText } from '../../components/MoneyText';
import { getPersonLabel } from '../../components/personNames';
import { useFormatters } from '../../i18n/useFormatters';
import type { GroupView } from '../../store/appStore';
import { createThemedStyles } from '../../theme/ThemeContext';
import type { ColorName } from '../../theme/tokens';
import { isShortText, Row, WRAPPING_FILL_STYLE } from '../../ui/layout';
import { describeTransfer } from './transferText';

/** An amount that leaves long names less than this wraps below them. */
const MIN_PARTIES_WIDTH = 140;

export interface TransferProps {
  view: GroupView;
  transfer: Transfer;
  currency: string;
}

const useStyles = createThemedStyles((colors) => ({
  connector: {
    width: 2,
    height: 10,
    marginLeft: LABELLED_AVATAR_SIZE / 2 - 1,
    borderRadius: 1,
    backgroundColor: colors.border,
  },
}));

function getAmountColor({ me }: GroupView, transfer: Transfer): ColorName {
  if (transfer.fromPersonId === me.id) return 'negative';
  return transfer.toPersonId === me.id ? 'positive' : 'text';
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
  const { fontScale } = useWindowDimensions();
  const { formatMoney } = useFormatters();
  const sentence = describeTransfer(view, transfer, formatMoney(transfer.amountMinor, currency));
  const hasShortNames = [transfer.fromPersonId, transfer.toPersonId].every((personId) =>
    isShortText(getPersonLabel(view, personId)),
  );
  const flexBasis = hasShortNames ? 'auto' : MIN_PARTIES_WIDTH * fontScale;
  return (
    <Row accessible role="group" aria-label={sentence} wraps justify="flex-end">
      <View style={[WRAPPING_FILL_STYLE, { flexBasis }]}>
        <LabelledPerson view={view} personId={transfer.fromPersonId} label={t('settleUp.from')} />
        <View style={styles.connector} />
        <LabelledPerson view={view} personId={transfer.toPersonId} label={t('settleUp.to')} />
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
