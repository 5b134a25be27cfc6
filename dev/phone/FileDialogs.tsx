import { useStore } from 'zustand';

import { AppText } from '../../src/components/AppText';
import { ListRow } from '../../src/components/ListRow';
import type { FakeDevice } from '../createFakes';
import { SystemDialog } from './SystemDialog';

/** The share sheet and the file picker. */
export function FileDialogs({ files }: Pick<FakeDevice, 'files'>) {
  const { savedFiles, sharedFile, isPickerOpen } = useStore(files.store);

  if (sharedFile) {
    const buttons = [
      { label: 'Cancel', onPress: () => files.completeShare(false) },
      { label: 'Save to Files', onPress: () => files.completeShare(true) },
    ];
    return (
      <SystemDialog title={sharedFile.name} buttons={buttons}>
        <AppText color="secondaryText">{`${Math.ceil(sharedFile.text.length / 1_000)} kB`}</AppText>
      </SystemDialog>
    );
  }

  if (!isPickerOpen) return null;
  return (
    <SystemDialog
      title="Files"
      buttons={[{ label: 'Cancel', onPress: () => files.completePicker(null) }]}
    >
      {savedFiles.length === 0 && (
        <AppText color="secondaryText">Export in Settings, then press “New iPhone”.</AppText>
      )}
      {savedFiles.map((file, index) => (
        <ListRow key={index} title={file.name} onPress={() => files.completePicker(file)} />
      ))}
    </SystemDialog>
  );
}
