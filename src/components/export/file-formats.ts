import type { LucideIcon } from 'lucide-react-native';
import Drum from 'lucide-react-native/icons/drum';
import FileMusic from 'lucide-react-native/icons/file-music';
import KeyboardMusic from 'lucide-react-native/icons/keyboard-music';

import type { ChartContent } from '@/src/chart/model';
import {
  CHART_FILE_EXTENSION,
  CHART_FILE_MIME_TYPE,
  exportChartFile,
} from '@/src/formats/chart-file';
import { exportMidi } from '@/src/formats/midi';
import { exportMusicXml } from '@/src/formats/music-xml';

export interface FileFormat {
  label: string;
  /** Names the file within a sentence. */
  noun: string;
  description: string;
  icon: LucideIcon;
  extension: string;
  mimeType: string;
  encode: (content: ChartContent) => string | Uint8Array;
}

export const FILE_FORMATS: readonly FileFormat[] = [
  {
    label: 'Chart file',
    noun: 'chart file',
    description: 'To play and edit in Flamacue',
    icon: Drum,
    extension: CHART_FILE_EXTENSION,
    mimeType: CHART_FILE_MIME_TYPE,
    encode: exportChartFile,
  },
  {
    label: 'MIDI',
    noun: 'MIDI file',
    description: 'For recording software and e-kits',
    icon: KeyboardMusic,
    extension: 'mid',
    mimeType: 'audio/midi',
    encode: exportMidi,
  },
  {
    label: 'MusicXML',
    noun: 'MusicXML file',
    description: 'For other notation programs',
    icon: FileMusic,
    extension: 'musicxml',
    mimeType: 'application/vnd.recordare.musicxml+xml',
    encode: exportMusicXml,
  },
];
