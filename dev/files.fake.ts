import { createStore } from 'zustand/vanilla';

import type { Files } from '../src/services/files';

export interface FakeFile {
  name: string;
  text: string;
  /** Overrides the length of `text`, so that a large file needs no memory. */
  byteCount?: number;
}

interface FakeFilesState {
  /** The files that the user has kept, as in the Files app. */
  savedFiles: FakeFile[];
  /** The file in the open share sheet. */
  sharedFile: FakeFile | null;
  isPickerOpen: boolean;
}

export function createFakeFiles() {
  const store = createStore<FakeFilesState>(() => ({
    savedFiles: [],
    sharedFile: null,
    isPickerOpen: false,
  }));
  /** The app's temporary copies, by URI. */
  const copies = new Map<string, string>();
  let resolveShare: ((isShared: boolean) => void) | undefined;
  let resolvePick: ((file: FakeFile | null) => void) | undefined;

  const files: Files = {
    shareFile(name, text) {
      store.setState({ sharedFile: { name, text } });
      return new Promise((resolve) => (resolveShare = resolve));
    },
    async pickFile() {
      store.setState({ isPickerOpen: true });
      const file = await new Promise<FakeFile | null>((resolve) => (resolvePick = resolve));
      if (!file) return null;
      copies.set(file.name, file.text);
      return { uri: file.name, byteCount: file.byteCount ?? file.text.length };
    },
    async readText({ uri }) {
      const text = copies.get(uri);
      if (text === undefined) throw new Error(`No file has the uri ${uri}`);
      return text;
    },
    deleteFile: async ({ uri }) => void copies.delete(uri),
  };

  return {
    ...files,
    store,
    copies,
    /** Answers the open share sheet. True saves the file. */
    completeShare(isShared: boolean): void {
      const { savedFiles, sharedFile } = store.getState();
      const newFiles = isShared && sharedFile ? [sharedFile] : [];
      store.setState({ savedFiles: [...savedFiles, ...newFiles], sharedFile: null });
      resolveShare?.(isShared);
    },
    /** Answers the open picker. Null cancels. */
    completePicker(file: FakeFile | null): void {
      store.setState({ isPickerOpen: false });
      resolvePick?.(file);
    },
  };
}
