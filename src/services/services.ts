import type { ComponentType } from 'react';
import type { TextInputProps } from 'react-native';

import type { CreateId } from '@/src/chart/model';
import type { FileStore } from '@/src/storage/file-store';

import type { AudioService } from './audio';
import type { BackupService } from './backup-config';
import type { DocumentService } from './documents';
import type { ExportService } from './exports';
import type { Network } from './network';
import type { PdfPreviewProps } from './PdfPreview';
import type { SecretStore } from './secret-store';

/** Everything that an entry point or a test replaces. */
export interface Services {
  createId: CreateId;
  fileStore: FileStore;
  secretStore: SecretStore;
  network: Network;
  audio: AudioService;
  documents: DocumentService;
  exporter: ExportService;
  PdfPreview: ComponentType<PdfPreviewProps>;
  /** Null in a build without a server address or a Google client ID. */
  backup: BackupService | null;
  /** The text input that keeps a bottom sheet above the keyboard. */
  SheetTextInput: ComponentType<TextInputProps>;
}
