import Columns3 from 'lucide-react-native/icons/columns-3';
import Eye from 'lucide-react-native/icons/eye';
import FileSpreadsheet from 'lucide-react-native/icons/file-spreadsheet';
import Layers from 'lucide-react-native/icons/layers';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { AppText } from '../../ui/AppText';
import { Card } from '../../ui/Card';
import { IconCircle } from '../../ui/IconCircle';
import { ListRow } from '../../ui/ListRow';
import { RowGroup } from '../../ui/RowGroup';

export function ImportIntro(): ReactNode {
  const { t } = useTranslation();
  return (
    <>
      <Card variant="hero" gap="sm">
        <IconCircle icon={FileSpreadsheet} size={56} color="onHero" fill="heroFill" />
        <AppText role="heading" variant="heading" color="onHero">
          {t('csv.import.introTitle')}
        </AppText>
        <AppText color="onHeroSecondary">{t('csv.import.introMessage')}</AppText>
      </Card>
      <RowGroup>
        <ListRow
          icon={Columns3}
          title={t('csv.import.columnsTitle')}
          subtitle={t('csv.import.columnsMessage')}
        />
        <ListRow
          icon={Layers}
          title={t('csv.import.limitsTitle')}
          subtitle={t('csv.import.limitsMessage')}
        />
        <ListRow
          icon={Eye}
          title={t('csv.import.previewTitle')}
          subtitle={t('csv.import.previewMessage')}
        />
      </RowGroup>
    </>
  );
}
