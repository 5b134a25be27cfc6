import { ListRow } from '../../components/ListRow';
import { ListSection } from '../../components/ListSection';
import { useTranslator } from '../../hooks/useTranslator';
import { useStackNavigation } from '../../navigation/routes';
import { useAppState } from '../../store/StoreContext';

export function TransferSection() {
  const { getText, formatDate } = useTranslator();
  const navigation = useStackNavigation();
  const lastExportedAt = useAppState((state) => state.data.transfer.lastExportedAt);
  const footer =
    lastExportedAt === null
      ? getText('transfer.neverExported')
      : getText('transfer.lastExport', {
          date: formatDate(new Date(lastExportedAt), { dateStyle: 'long' }),
        });

  return (
    <ListSection header={getText('transfer.header')} footer={footer}>
      <ListRow
        icon={{ name: 'share-outline', color: 'violet' }}
        title={getText('titles.export')}
        hasChevron
        onPress={() => navigation.navigate('Export')}
      />
      <ListRow
        icon={{ name: 'download-outline', color: 'green' }}
        title={getText('titles.import')}
        hasChevron
        onPress={() => navigation.navigate('Import')}
      />
    </ListSection>
  );
}
