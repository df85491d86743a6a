import { isActivePerson } from '@tallygrove/core/groups/groupRoles';
import type { TransferParties } from '@tallygrove/core/repayment/repaymentTypes';
import { reverseParties } from '@tallygrove/core/repayment/transfers';
import ArrowUpDown from 'lucide-react-native/icons/arrow-up-down';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { listPersonOptions } from '../../components/listPersonOptions';
import { PersonButton } from '../../components/PersonButton';
import type { GroupView } from '../../store/appStore';
import { createThemedStyles } from '../../theme/ThemeContext';
import { SPACING } from '../../theme/tokens';
import { Card } from '../../ui/Card';
import { FieldError, useFieldStyles } from '../../ui/Field';
import { IconButton } from '../../ui/IconButton';
import { Column, Row } from '../../ui/layout';
import { OptionSheet } from '../../ui/OptionSheet';
import { useSheetState } from '../../ui/useSheetState';

const useStyles = createThemedStyles((colors) => ({
  card: { paddingVertical: SPACING.xs },

  divider: { height: 1, backgroundColor: colors.border },
}));

interface PersonSelectProps {
  view: GroupView;
  label: string;
  personId: string;
  onSelect: (personId: string) => void;
}

function PersonSelect({ view, label, personId, onSelect }: PersonSelectProps): ReactNode {
  const { t } = useTranslation();
  const sheet = useSheetState();

  const options = listPersonOptions(view, view.people.filter(isActivePerson));

  return (
    <>
      <PersonButton
        view={view}
        personId={personId}
        label={label}
        name={personId ? undefined : t('payments.choosePerson')}
        onPress={sheet.open}
      />
      <OptionSheet
        title={label}
        isOpen={sheet.isOpen}
        onClose={sheet.close}
        options={options}
        value={personId}
        onSelect={onSelect}
      />
    </>
  );
}

interface PartiesFieldProps {
  view: GroupView;
  value: TransferParties;
  onChange: (parties: TransferParties) => void;
  error?: string;
}

export function PartiesField({ view, value, onChange, error }: PartiesFieldProps): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const fieldStyles = useFieldStyles();

  /** Choosing the person who has the other role swaps the two. */
  function selectPerson(role: keyof TransferParties, personId: string): void {
    const parties = { ...value, [role]: personId };
    onChange(parties.fromPersonId === parties.toPersonId ? reverseParties(value) : parties);
  }

  return (
    <Column gap="sm">
      <Card style={[styles.card, Boolean(error) && fieldStyles.invalid]}>
        <Row gap="md">
          <Column grows>
            <PersonSelect
              view={view}
              label={t('payments.from')}
              personId={value.fromPersonId}
              onSelect={(personId) => selectPerson('fromPersonId', personId)}
            />
            <View style={styles.divider} />
            <PersonSelect
              view={view}
              label={t('payments.to')}
              personId={value.toPersonId}
              onSelect={(personId) => selectPerson('toPersonId', personId)}
            />
          </Column>
          <IconButton
            isFilled
            icon={ArrowUpDown}
            label={t('payments.swap')}
            onPress={() => onChange(reverseParties(value))}
          />
        </Row>
      </Card>
      <FieldError message={error} />
    </Column>
  );
}
