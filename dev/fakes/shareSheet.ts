import type { ShareSheet } from '@/core/services/platform';

export interface FakeShareSheet extends ShareSheet {
  sharedTexts: string[];
  sharedFiles: { fileName: string; content: string }[];
}

export function createFakeShareSheet(): FakeShareSheet {
  const shareSheet: FakeShareSheet = {
    sharedTexts: [],
    sharedFiles: [],
    async shareText(text) {
      shareSheet.sharedTexts.push(text);
    },
    async shareCsv(fileName, content) {
      shareSheet.sharedFiles.push({ fileName, content });
    },
    async deleteSharedFiles() {
      shareSheet.sharedFiles.length = 0;
    },
  };
  return shareSheet;
}
